import { PATHOGENS, type Pathogen } from '@tidemark/core';
import { classifyChange, type WeeklyRecap } from '../domain/recap';
import type { Locale } from '../i18n/locale';

const CHANGE_ORDER = ['rose', 'dropped', 'resumed', 'unchanged', 'noData'];

export const formatRecapParagraph = (
  recap: WeeklyRecap,
  { t, formatLevel, joinSentences }: Locale,
): string => {
  const { textKey, levelsStart, levelsEnd, params } = recap;
  if (textKey === 'noData') {
    return t('recap.lead.noData');
  }
  const getChange = (pathogen: Pathogen) =>
    classifyChange(levelsStart[pathogen], levelsEnd[pathogen]);
  const pathogens = [...PATHOGENS].sort(
    (first, second) =>
      CHANGE_ORDER.indexOf(getChange(first)) -
      CHANGE_ORDER.indexOf(getChange(second)),
  );

  const sentences: string[] =
    textKey === 'unchanged' ? [] : [t(`recap.lead.${textKey}`)];
  for (const pathogen of pathogens) {
    const change = getChange(pathogen);
    const { trend, hasEarlySignal } = params[pathogen];
    // The early signal's own sentence already gives the direction.
    const direction = trend && !hasEarlySignal ? trend : 'steady';
    const sentenceKey = change === 'unchanged' ? direction : change;
    sentences.push(
      t(`recap.${pathogen}.${sentenceKey}`, {
        level: formatLevel(levelsEnd[pathogen]),
      }),
    );
    if (hasEarlySignal) {
      sentences.push(t(`home.earlySignal.${pathogen}`));
    }
  }
  return joinSentences(sentences);
};
