import { getCountryCode, type Region } from '@tidemark/core';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import type { PlaceRegion } from '../../domain/place';
import {
  buildRegionOptions,
  listCountries,
  listCountryRegions,
  searchRegions,
} from '../../domain/regionSearch';
import { useRegions } from '../../hooks/useFeedQueries';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { LoadStatus } from '../common/LoadStatus';
import { TextButton } from '../common/TextButton';
import { RegionList } from './RegionList';
import { RegionRow } from './RegionRow';
import { SearchField } from './SearchField';

interface RegionPickerProps {
  value: PlaceRegion | undefined;
  onChange(region: PlaceRegion): void;
  heading?: ReactNode;
  background?: 'page' | 'surface';
}

export const RegionPicker = ({
  value,
  onChange,
  heading,
  background = 'page',
}: RegionPickerProps) => {
  const { t, language, formatName } = useLocale();
  const palette = usePalette();
  const { data: regions, isError, retry } = useRegions();
  const [searchText, setSearchText] = useState('');
  const [country, setCountry] = useState<string | null>(null);

  const options = useMemo(
    () => buildRegionOptions(regions ?? [], language),
    [regions, language],
  );
  const visibleOptions = useMemo(() => {
    if (country) {
      return searchRegions(listCountryRegions(options, country), searchText);
    }
    return searchText
      ? searchRegions(options, searchText)
      : listCountries(options);
  }, [options, country, searchText]);

  const handleCountryChange = useCallback((newCountry: string | null) => {
    setSearchText('');
    setCountry(newCountry);
  }, []);
  const handleSelect = useCallback(
    ({ id, name }: Region) => {
      Keyboard.dismiss();
      onChange({ id, name });
    },
    [onChange],
  );
  const selectedIds = value
    ? [value.id, country ? null : getCountryCode(value.id)]
    : [];

  return (
    <RegionList
      // A new list starts at the top, with an empty search field.
      key={country}
      data={visibleOptions}
      extraData={value}
      style={{ backgroundColor: palette[background] }}
      ListHeaderComponent={
        <View style={layout.stack}>
          {heading}
          <SearchField label={t('region.search')} onSearch={setSearchText} />
          <AppText variant="secondaryStrong">
            {value
              ? t('region.selected', { region: formatName(value.name) })
              : t('region.choose')}
          </AppText>
          {country && (
            <TextButton
              icon="chevron-left"
              label={t('region.allCountries')}
              onPress={() => handleCountryChange(null)}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        regions ? (
          <EmptyState
            icon="search-off"
            title={t('region.noMatchTitle')}
            text={t('region.noMatchText')}
          />
        ) : (
          <LoadStatus isError={isError} onRetry={retry} />
        )
      }
      renderItem={({ item }) => (
        <RegionRow
          option={item}
          isInCountry={country !== null}
          isSelected={selectedIds.includes(item.region.id)}
          onSelect={handleSelect}
          onOpenCountry={handleCountryChange}
        />
      )}
    />
  );
};
