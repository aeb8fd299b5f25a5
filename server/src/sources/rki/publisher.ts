import { GERMAN_STATES } from '../../regions/subregions';
import { InvalidRowError, quoteText } from '../parsing/row';

/** Indexed by RKI's region number, in which 0 is Germany. */
export const GERMAN_REGIONS = ['DE', ...GERMAN_STATES];

export const parseRegionNumber = (text: string): string => {
  const regionId = /^\d+$/.test(text)
    ? GERMAN_REGIONS[Number(text)]
    : undefined;
  if (!regionId) {
    throw new InvalidRowError(
      `${quoteText(text)} is not a region number from 00 to 16`,
    );
  }
  return regionId;
};

export const getFileUrl = (repository: string, fileName: string): string =>
  `https://raw.githubusercontent.com/robert-koch-institut/${repository}/main/${fileName}`;

export const describeDataset = (
  repository: string,
  title: string,
  publisher = 'Robert Koch-Institut',
) => ({
  publisher,
  link: `https://github.com/robert-koch-institut/${repository}`,
  licence: 'CC BY 4.0',
  licenceLink: 'https://creativecommons.org/licenses/by/4.0/',
  credit: `${publisher}, ${title}. Figures processed by Tidemark.`,
  scope: 'national' as const,
});
