import type { FlatListProps } from 'react-native';
import { CountryList, type Country } from 'react-native-country-picker-modal';
import type { RegionOption } from '../../domain/regionSearch';
import { CARD_LIST_PROPS } from '../common/CardList';

/**
 * The country picker's list with our own rows. Its own rows ignore the system
 * font size, and its search index does not follow a language change.
 */
export const RegionList = (listProps: FlatListProps<RegionOption>) => {
  const flatListProps: FlatListProps<RegionOption> = {
    keyExtractor: option => option.region.id,
    getItemLayout: undefined,
    ...CARD_LIST_PROPS,
    initialNumToRender: 8,
    maxToRenderPerBatch: 2,
    ...listProps,
  };
  return (
    // Without withEmoji the library fetches flags from a third party.
    <CountryList
      withEmoji
      data={[]}
      onSelect={() => {}}
      flatListProps={flatListProps as unknown as FlatListProps<Country>}
    />
  );
};
