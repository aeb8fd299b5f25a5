import { findHighestRisk, type PersonalRisk } from '../domain/personalRisk';
import { getSubject, type Place } from '../domain/place';
import { isProfileEmpty } from '../domain/profile';
import type { Locale } from '../i18n/locale';

export const formatPlaceName = (place: Place, { formatName }: Locale): string =>
  place.label || formatName(place.region.name);

export const formatHeadline = (
  risks: PersonalRisk[],
  place: Place,
  { t }: Locale,
): string => {
  const highest = findHighestRisk(risks);
  if (!highest) {
    return t('home.headline.noData');
  }
  if (highest.level === 'low') {
    return t(
      risks.every(risk => risk.current)
        ? 'home.headline.allLow'
        : 'home.headline.partlyLow',
    );
  }
  const subject =
    highest.score > highest.regionalScore && getSubject(place) === 'self'
      ? 'self'
      : 'neutral';
  return t(
    `home.headline.${subject}.${highest.level}.${highest.trend ?? 'steady'}`,
    {
      pathogen: t(`pathogen.${highest.pathogen}`),
    },
  );
};

/** The date line of a card: "as of", or the last known level. */
export const formatRiskCaption = (
  { current, confirmed }: PersonalRisk,
  place: Place,
  locale: Locale,
): string => {
  const { t, formatDay, formatFullDate } = locale;
  if (current) {
    const date = formatDay(current.asOf);
    return isProfileEmpty(place.profile)
      ? t('risk.asOf', { date })
      : t('risk.regionAsOf', {
          date,
          level: t(`level.${current.regionalLevel}`),
        });
  }
  return confirmed
    ? t('risk.lastKnown', {
        level: t(`level.${confirmed.level}`),
        date: formatFullDate(confirmed.asOf),
      })
    : t('risk.neverKnown');
};

export const formatHeldNote = (
  { current }: PersonalRisk,
  { t }: Locale,
): string | null =>
  current?.isLevelHeld
    ? t('risk.held', { level: t(`level.${current.level}`) })
    : null;

/** The one label that a screen reader speaks for a card. */
export const formatSpokenRisk = (
  risk: PersonalRisk,
  place: Place,
  locale: Locale,
): string => {
  const { t, formatLevel, joinList } = locale;
  const { current } = risk;
  return joinList(
    [
      formatPlaceName(place, locale),
      t(`pathogen.${risk.pathogen}`),
      formatLevel(current?.level),
      current ? t('risk.spokenScore', { score: current.score }) : null,
      current?.trend ? t(`trend.${current.trend}`) : null,
      formatRiskCaption(risk, place, locale),
      formatHeldNote(risk, locale),
    ].filter(part => part !== null),
  );
};

/** What tells a place apart beyond its name: its region and age band. */
export const formatPlaceDetails = (
  { label, region, profile }: Place,
  { t, formatName }: Locale,
): string | undefined =>
  [
    label && formatName(region.name),
    profile.ageBand && t(`profile.option.${profile.ageBand}`),
  ]
    .filter(Boolean)
    .join(' · ') || undefined;
