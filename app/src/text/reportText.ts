import type { OutbreakReport } from '@tidemark/core';
import type { Locale } from '../i18n/locale';

/** A report's texts, translated wherever Tidemark is their author. */
export const formatReport = (
  report: OutbreakReport,
  { t, language, formatName }: Locale,
) => {
  const areaName = report.area
    ? t(`outbreaks.area.${report.area}`)
    : report.country;
  const location = report.countryName
    ? formatName(report.countryName)
    : areaName;
  const tags = report.pathogens.map(pathogen =>
    pathogen === 'flu' && report.isBirdFlu
      ? t('outbreaks.birdFlu')
      : t(`pathogen.${pathogen}`),
  );

  if (report.levelRise && report.pathogen !== 'other') {
    const { level, authority } = report.levelRise;
    return {
      location,
      tags,
      title: t(`outbreaks.riseTitle.${report.pathogen}`, {
        level: t(`level.${level}`),
        region: location,
      }),
      summary: t('outbreaks.riseSummary', { authority }),
      languageNote: null,
    };
  }
  const languageNote = t(
    report.language === 'en'
      ? 'outbreaks.inEnglish'
      : 'outbreaks.inOtherLanguage',
  );
  return {
    location,
    tags,
    title: report.title,
    summary: report.isHeadlineOnly
      ? t('outbreaks.headlineOnly')
      : report.summary,
    languageNote: report.language === language ? null : languageNote,
  };
};
