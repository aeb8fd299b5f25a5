import type { Level, OutbreakPathogen, Pathogen } from '@tidemark/core';

// English text for API clients. The app words the same facts in its language.

const PATHOGEN_NAMES: Record<Pathogen, string> = {
  flu: 'flu',
  rsv: 'RSV',
  covid: 'COVID',
};

const LEVEL_NAMES: Record<Level, string> = {
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
  veryHigh: 'Very high',
};

const listFormat = new Intl.ListFormat('en-GB');

export const composeHeadlineSummary = (report: {
  sourceName: string;
  pathogens: OutbreakPathogen[];
  isBirdFlu: boolean;
}): string => {
  const names = report.pathogens
    .filter(pathogen => pathogen !== 'other')
    .map(pathogen =>
      pathogen === 'flu' && report.isBirdFlu
        ? 'bird flu'
        : PATHOGEN_NAMES[pathogen],
    );
  const subject =
    names.length > 0
      ? `a report on ${listFormat.format(names)}`
      : 'an outbreak report';
  return `${report.sourceName} has published ${subject}. The full text is on its website.`;
};

export const composeLevelRiseText = (rise: {
  countryName: string;
  pathogen: Pathogen;
  fromLevel: Level;
  toLevel: Level;
  authority: string;
}): { title: string; summary: string } => {
  const pathogen = PATHOGEN_NAMES[rise.pathogen];
  const fromLevel = LEVEL_NAMES[rise.fromLevel];
  const toLevel = LEVEL_NAMES[rise.toLevel];
  return {
    title: `${rise.countryName}: ${pathogen} rises to ${toLevel}`,
    summary: `Tidemark's ${pathogen} level rose from ${fromLevel} to ${toLevel}, based on figures from ${rise.authority}.`,
  };
};
