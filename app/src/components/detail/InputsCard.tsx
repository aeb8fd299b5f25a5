import {
  computeEffectiveWeights,
  INPUT_KINDS,
  INPUT_WEIGHTS,
} from '@tidemark/core';
import { View } from 'react-native';
import type { CurrentRisk, PersonalRisk } from '../../domain/personalRisk';
import { useLocale } from '../../contexts/LocaleContext';
import type { Locale } from '../../i18n/locale';
import { layout } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { InputRow } from './InputRow';

const formatArithmetic = (
  { inputScores, regionalScore }: CurrentRisk,
  { formatNumber }: Locale,
): string => {
  const terms = INPUT_KINDS.flatMap(kind => {
    const score = inputScores[kind];
    return score === null ? [] : { score, weight: INPUT_WEIGHTS[kind] };
  });
  const products = terms.map(
    ({ score, weight }) => `${weight}\u00a0×\u00a0${formatNumber(score)}`,
  );
  const totalWeight = terms.reduce((sum, { weight }) => sum + weight, 0);
  return `(${products.join(
    ' + ',
  )}) ÷\u00a0${totalWeight}\u00a0≈\u00a0${regionalScore}`;
};

export const InputsCard = ({
  risk: { current, snapshots },
}: {
  risk: PersonalRisk;
}) => {
  const locale = useLocale();
  const { t } = locale;
  const newest = snapshots.at(-1);
  if (!newest) {
    return null;
  }
  const weights = current && computeEffectiveWeights(current.inputScores);
  return (
    <Card title={t('detail.inputsTitle')}>
      <AppText variant="secondary" color="textMuted">
        {t('detail.inputsHint')}
      </AppText>
      {INPUT_KINDS.map(kind => (
        <InputRow
          key={kind}
          kind={kind}
          snapshot={newest}
          score={current?.inputScores[kind] ?? null}
          weight={weights?.[kind] ?? 0}
        />
      ))}
      {current && (
        <View style={layout.tightStack}>
          <AppText variant="bodyStrong">{t('detail.arithmeticTitle')}</AppText>
          <AppText>{formatArithmetic(current, locale)}</AppText>
          <AppText variant="secondary" color="textMuted">
            {t('detail.arithmeticText')}
          </AppText>
        </View>
      )}
    </Card>
  );
};
