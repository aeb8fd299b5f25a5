import type { SentAlert } from '../domain/alertHistory';
import type { Locale } from '../i18n/locale';

/** Names regions, pathogen and levels only: a lock screen is not private. */
export const formatAlert = (
  { pathogen, changes }: SentAlert,
  locale: Locale,
) => {
  const { t, formatName, formatPair, joinSentences } = locale;
  const regions = [
    ...new Map(changes.map(({ region }) => [region.id, region])).values(),
  ];
  const lines = regions.map(region => ({
    regionName: formatName(region.name),
    text: joinSentences(
      changes
        .filter(change => change.region.id === region.id)
        .map(({ kind, level }) =>
          t(`alerts.change.${kind}`, { level: t(`level.${level}`) }),
        ),
    ),
  }));
  const [firstLine] = lines;
  if (firstLine && lines.length === 1) {
    return {
      title: t(`pathogenInRegion.${pathogen}`, {
        region: firstLine.regionName,
      }),
      body: firstLine.text,
    };
  }
  return {
    title: t(`pathogen.${pathogen}`),
    body: lines
      .map(({ regionName, text }) => formatPair(regionName, text))
      .join('\n'),
  };
};
