import {
  getCountryCode,
  INPUT_KINDS,
  PATHOGENS,
  type InputKind,
  type Pathogen,
} from '@tidemark/core';
import { getRegionNames } from '../src/regions/regionNames';
import { createSources } from '../src/sources/registry';
import type { SeriesDescription, Source } from '../src/sources/source.types';

export const COVERAGE_PAGE_URL = new URL(
  '../../docs/coverage.md',
  import.meta.url,
);

const INPUT_LETTERS: Record<InputKind, string> = {
  official: 'O',
  wastewater: 'W',
  underreport: 'U',
};

const VERIFICATION_LABELS: Record<Source['verification'], string> = {
  recording: 'a whole recording',
  excerpt: 'a few rows',
  description: 'a description only',
};

const COUNTRY_HEADER = [
  'Country',
  'Subregions',
  'Flu',
  'RSV',
  'COVID',
  'Sources',
  'Licences',
];

const listDistinct = (values: string[]) => [...new Set(values)];

const renderTable = (header: string[], rows: string[][]) =>
  [header, header.map(() => '---'), ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');

const renderLink = (text: string, url: string | null) =>
  url ? `[${text}](${url})` : text;

const renderInputs = (series: SeriesDescription[], pathogen: Pathogen) => {
  const roles = new Set(
    series
      .filter(description => description.pathogen === pathogen)
      .map(({ role }) => role),
  );
  if (roles.has('symptomRate') && roles.has('sentinelPositivity')) {
    roles.add('underreport');
  }
  return (
    INPUT_KINDS.filter(kind => roles.has(kind))
      .map(kind => INPUT_LETTERS[kind])
      .join(' ') || '-'
  );
};

/** A subregion whose country has no series, such as England, has its own row. */
const listCountryRows = (sources: Source[]): string[][] => {
  const allSeries = sources.flatMap(source => source.series);
  const regionIds = listDistinct(allSeries.map(({ regionId }) => regionId));
  return regionIds
    .filter(
      id =>
        id === getCountryCode(id) || !regionIds.includes(getCountryCode(id)),
    )
    .map(id => {
      const isOwnSeries = ({ regionId }: SeriesDescription) => regionId === id;
      const ownSources = sources.filter(({ series }) =>
        series.some(isOwnSeries),
      );
      const subregionCount = regionIds.filter(regionId =>
        regionId.startsWith(`${id}-`),
      ).length;
      return [
        getRegionNames(id)?.name.en ?? id,
        String(subregionCount || '-'),
        ...PATHOGENS.map(pathogen =>
          renderInputs(allSeries.filter(isOwnSeries), pathogen),
        ),
        ownSources.map(source => `\`${source.id}\``).join(', '),
        listDistinct(ownSources.map(({ licence }) => licence)).join('; '),
      ];
    })
    .sort(([a = ''], [b = '']) => a.localeCompare(b, 'en'));
};

export const renderCoveragePage = (): string => {
  const defaultSources = createSources({ includeFluNet: false });
  const allSources = createSources({ includeFluNet: true });
  const optionalSources = allSources.filter(
    ({ id }) => !defaultSources.some(source => source.id === id),
  );
  const sourceRows = allSources.map(source => [
    `\`${source.id}\``,
    renderLink(source.name, source.link),
    source.publisher,
    renderLink(source.licence, source.licenceLink),
    String(source.lagDays),
    VERIFICATION_LABELS[source.verification],
  ]);

  return `# Coverage

Generated from the source descriptions by \`npm run generate:coverage\`. It lists what each publisher is expected to supply; \`GET /v1/regions\` says what has a score today. [Sources](sources.md) gives the known limits.

Inputs: **O** official figures, **W** wastewater, **U** unreported estimate.

## Countries

${renderTable(COUNTRY_HEADER, listCountryRows(defaultSources))}

## Added by WHO FluNet

FluNet's terms may forbid commercial use, so it is off until the operator turns it on.

${renderTable(COUNTRY_HEADER, listCountryRows(optionalSources))}

## Sources

No reader has been run against its live publisher. Confirm each licence marked "unconfirmed" with the publisher before launch. The lag is the usual number of days from the end of a week to its publication.

${renderTable(
  ['Source', 'Data', 'Publisher', 'Licence', 'Lag', 'Reader tested on'],
  sourceRows,
)}
`;
};
