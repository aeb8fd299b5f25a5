import type { SourceInfo } from '@tidemark/core';
import type { PersonalRisk } from '../domain/personalRisk';
import type { PlaceRegion } from '../domain/place';
import { listSourcesOf } from '../domain/sources';
import type { Locale } from '../i18n/locale';

/** Regional levels only, so the text is the same for every profile. */
export const formatShareText = (
  region: PlaceRegion,
  risks: PersonalRisk[],
  sources: SourceInfo[],
  { t, formatName, formatFullDate, formatPair, joinList }: Locale,
): string => {
  const levelLines = risks.map(({ pathogen, current }) =>
    current
      ? t('share.line', {
          pathogen: t(`pathogen.${pathogen}`),
          level: t(`level.${current.regionalLevel}`),
          date: formatFullDate(current.asOf),
        })
      : formatPair(t(`pathogen.${pathogen}`), t('level.noData')),
  );
  const publishers = [
    ...new Set(listSourcesOf(risks, sources).map(source => source.publisher)),
  ];
  return [
    t('share.title', { region: formatName(region.name) }),
    ...levelLines,
    ...(publishers.length > 0
      ? [t('share.sources', { sources: joinList(publishers) })]
      : []),
    t('share.footer'),
  ].join('\n');
};
