import type { FlatListProps } from 'react-native';
import { CountryList, type Country } from 'react-native-country-picker-modal';
import type { RegionOption } from '../../domain/regionSearch';
import { layout } from '../../theme/layout';

/**
 * The country picker's list with our own rows. Its own rows ignore the system
 * font size, and its search index does not follow a language change.
 */
export const RegionList = (listProps: FlatListProps<RegionOption>) => {
  const flatListProps: FlatListProps<RegionOption> = {
    keyExtractor: option => option.region.id,
    getItemLayout: undefined,
    ItemSeparatorComponent: null,
    initialNumToRender: 8,
    maxToRenderPerBatch: 6,
    windowSize: 5,
    contentContainerStyle: [layout.page, layout.stack],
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
