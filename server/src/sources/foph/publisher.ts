export const getExportUrl = (exportId: string): string =>
  `https://api.idd.bag.admin.ch/api/v1/export/latest/${exportId}/csv`;

export const FOPH = {
  publisher: 'Swiss Federal Office of Public Health',
  link: 'https://www.idd.bag.admin.ch/',
  licence: 'opendata.swiss open use with attribution (unconfirmed)',
  licenceLink: 'https://opendata.swiss/en/terms-of-use',
  credit: 'FOPH, Infectious Diseases Dashboard. Figures processed by Tidemark.',
  lagDays: 3,
  scope: 'national',
} as const;
