import type { InputDetail, InputKind, RiskSnapshot } from '@tidemark/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { isNationalSubstitute } from '../../domain/caveat';
import { useLocale } from '../../contexts/LocaleContext';
import type { Locale } from '../../i18n/locale';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FigureDetails } from './FigureDetails';

interface InputRowProps {
  kind: InputKind;
  snapshot: RiskSnapshot;
  /** Null when the input is missing, expired or set aside. */
  score: number | null;
  weight: number;
}

const formatExclusion = (
  input: InputDetail | undefined,
  publishedOn: string | undefined,
  { t, formatFullDate }: Locale,
): string => {
  if (input?.isContradicted) {
    return t('detail.contradicted');
  }
  return publishedOn
    ? t('detail.expired', { date: formatFullDate(publishedOn) })
    : t('detail.unavailable');
};

const formatCaption = (
  { kind, snapshot, score }: InputRowProps,
  locale: Locale,
): string => {
  const { t, formatDay, formatNumber } = locale;
  const input = snapshot.inputs?.[kind];
  const publishedOn = snapshot.sourceDates[kind] ?? input?.publishedOn;
  if (score === null || !publishedOn) {
    return formatExclusion(input, publishedOn, locale);
  }
  const publication = [
    t('detail.publishedOn', { date: formatDay(publishedOn) }),
    input?.revisedFrom !== undefined && t('detail.revised'),
    input &&
      isNationalSubstitute(input, snapshot.regionId) &&
      t('detail.national'),
  ];
  return [
    input && t(`unit.${input.unit}`, { value: formatNumber(input.value) }),
    publication.filter(Boolean).join(' · '),
    input?.syndrome && !input.factors && t(`syndrome.${input.syndrome}`),
  ]
    .filter(Boolean)
    .join('\n');
};

export const InputRow = (props: InputRowProps) => {
  const { kind, snapshot, score, weight } = props;
  const locale = useLocale();
  const { t, formatNumber, formatPercent } = locale;
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const input = snapshot.inputs?.[kind];

  const summary = (
    <View style={layout.tightStack}>
      <View style={layout.tightRow}>
        <View style={[layout.fill, layout.wrapRow]}>
          <AppText
            variant="bodyStrong"
            color={score === null ? 'textMuted' : 'text'}
          >
            {t(`input.${kind}`)}
          </AppText>
          {score !== null && (
            <AppText variant="secondary" color="textMuted">
              {t('detail.weight', { weight: formatPercent(weight) })}
            </AppText>
          )}
        </View>
        {score !== null && (
          <AppText variant="bodyStrong" style={layout.noShrink}>
            {formatNumber(score)}
          </AppText>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: palette.border }]}>
        {score !== null && (
          <View
            style={[
              styles.track,
              { width: `${score}%`, backgroundColor: palette.primary },
            ]}
          />
        )}
      </View>
      <View style={layout.tightRow}>
        <AppText variant="secondary" color="textMuted" style={layout.fill}>
          {formatCaption(props, locale)}
        </AppText>
        {input && (
          <Icon name={isOpen ? 'expand-less' : 'expand-more'} color="primary" />
        )}
      </View>
    </View>
  );

  return (
    <View style={[layout.stack, styles.row]}>
      {input ? (
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {input && isOpen && (
        <FigureDetails input={input} regionId={snapshot.regionId} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  track: { height: 6, borderRadius: 3 },
});
