import type { InputDetail, PublishedFigure } from '@tidemark/core';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { isNationalSubstitute } from '../../domain/caveat';
import { useRegions, useSources } from '../../hooks/useFeedQueries';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { ExternalLink } from '../common/ExternalLink';

const Fact = ({ label, text }: { label: string; text: string }) => (
  <View accessible>
    <AppText variant="caption" color="textMuted">
      {label}
    </AppText>
    <AppText>{text}</AppText>
  </View>
);

const PublishedFacts = ({
  figure,
  regionId,
}: {
  figure: PublishedFigure;
  regionId: string;
}) => {
  const { t, formatFullDate, formatName, formatNumber, formatWeek, joinList } =
    useLocale();
  const palette = usePalette();
  const { data: regions } = useRegions();
  const source = useSources().data?.find(({ id }) => id === figure.sourceId);
  const areaNames = figure.area.map(areaId =>
    formatName(
      regions?.find(({ id }) => id === areaId)?.name ?? { en: areaId },
    ),
  );

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: palette.page, borderColor: palette.border },
      ]}
    >
      <Fact
        label={t('figure.published')}
        text={t(`unit.${figure.unit}`, { value: formatNumber(figure.value) })}
      />
      {figure.syndrome && (
        <AppText variant="secondary">
          {t(`syndrome.${figure.syndrome}`)}
        </AppText>
      )}
      <Fact label={t('figure.week')} text={formatWeek(figure.periodEnd)} />
      <Fact
        label={t('figure.area')}
        text={
          isNationalSubstitute(figure, regionId)
            ? t('figure.national')
            : joinList(areaNames)
        }
      />
      <Fact
        label={t('figure.publishedOn')}
        text={formatFullDate(figure.publishedOn)}
      />
      <Fact
        label={t('figure.revision')}
        text={
          figure.revisedFrom === undefined
            ? t('figure.notRevised')
            : t('figure.revised', { value: formatNumber(figure.revisedFrom) })
        }
      />
      {source && <ExternalLink label={source.publisher} url={source.link} />}
    </View>
  );
};

/** Everything a reader needs to find the same number at the publisher. */
export const FigureDetails = ({
  input,
  regionId,
}: {
  input: InputDetail;
  regionId: string;
}) => {
  const { t, formatNumber } = useLocale();
  return (
    <View style={layout.stack}>
      {input.factors && (
        <Fact label={t('figure.estimate')} text={t('figure.estimateText')} />
      )}
      {(input.factors ?? [input]).map(figure => (
        <PublishedFacts key={figure.unit} figure={figure} regionId={regionId} />
      ))}
      {input.pooled && (
        <Fact
          label={t('figure.pooled')}
          text={t('figure.pooledText', {
            value: formatNumber(input.pooled.value),
          })}
        />
      )}
      <Fact
        label={t('figure.usualRange')}
        text={t('format.range', {
          start: formatNumber(input.usualLow),
          end: formatNumber(input.usualHigh),
        })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
