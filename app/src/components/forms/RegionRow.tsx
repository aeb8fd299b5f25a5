import { PATHOGENS, type Region } from '@tidemark/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RegionOption } from '../../domain/regionSearch';
import { useLocale } from '../../contexts/LocaleContext';
import type { Locale } from '../../i18n/locale';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { OptionRow } from './OptionRow';

interface RegionRowProps {
  option: RegionOption;
  /** Whether the list shows the regions of one country. */
  isInCountry: boolean;
  isSelected: boolean;
  onSelect(region: Region): void;
  onOpenCountry(country: string): void;
}

const formatCoverageSummary = (
  { coverage }: Region,
  { t, joinList }: Locale,
): string =>
  joinList(
    PATHOGENS.filter(pathogen => coverage[pathogen].status === 'current').map(
      pathogen => t(`pathogen.${pathogen}`),
    ),
  ) ||
  t(
    PATHOGENS.some(pathogen => coverage[pathogen].status === 'seasonalPause')
      ? 'region.coverage.seasonalPause'
      : 'region.coverage.noRecentData',
  );

const CoverageDetails = ({ coverage }: Pick<Region, 'coverage'>) => {
  const { t, joinList } = useLocale();
  return PATHOGENS.map(pathogen => {
    const { status, inputs } = coverage[pathogen];
    return (
      <View key={pathogen} style={styles.coverage}>
        <AppText variant="secondaryStrong">{t(`pathogen.${pathogen}`)}</AppText>
        <AppText variant="secondary" color="textMuted">
          {status === 'current'
            ? joinList(inputs.map(kind => t(`input.${kind}`)))
            : t(`region.coverage.${status}`)}
        </AppText>
      </View>
    );
  });
};

export const RegionRow = memo(
  ({
    option,
    isInCountry,
    isSelected,
    onSelect,
    onOpenCountry,
  }: RegionRowProps) => {
    const locale = useLocale();
    const { region, displayName, countryName, hasSubregions } = option;
    const opensCountry = hasSubregions && !isInCountry;
    const fullName =
      countryName && !isInCountry
        ? locale.joinList([displayName, countryName])
        : displayName;
    return (
      <OptionRow
        role={opensCountry ? 'button' : 'radio'}
        label={
          hasSubregions && isInCountry
            ? locale.formatPair(displayName, locale.t('region.wholeCountry'))
            : fullName
        }
        isSelected={isSelected}
        onPress={() =>
          opensCountry ? onOpenCountry(region.id) : onSelect(region)
        }
      >
        {isSelected && !opensCountry ? (
          <CoverageDetails coverage={region.coverage} />
        ) : (
          <AppText variant="secondary" color="textMuted">
            {formatCoverageSummary(region, locale)}
          </AppText>
        )}
      </OptionRow>
    );
  },
);

const styles = StyleSheet.create({ coverage: { marginTop: SPACING.xs } });
