export const ODISSE_URL = 'https://odisse.santepubliquefrance.fr';

export const SPF = {
  publisher: 'Santé publique France',
  licence: 'Licence Ouverte 2.0 (unconfirmed)',
  licenceLink: 'https://www.etalab.gouv.fr/licence-ouverte-open-licence/',
  credit: 'Santé publique France. Figures processed by Tidemark.',
  scope: 'national',
} as const;

export const getDatasetLink = (datasetId: string): string =>
  `${ODISSE_URL}/explore/dataset/${datasetId}/`;
