import {
  addDays,
  MAX_PUBLICATION_AGE_DAYS,
  toUtcDate,
  type RiskSnapshot,
} from '@tidemark/core';
import {
  getEntitlement,
  getTrialEnd,
  type EntitlementRecord,
} from '../domain/entitlement';
import { countFilledBars } from '../domain/levelBars';
import {
  assessRisks,
  findHighestRisk,
  type PersonalRisk,
} from '../domain/personalRisk';
import type { Place } from '../domain/place';
import { getStaleTime, getUpdateTime } from '../domain/time';
import type { Locale } from '../i18n/locale';
import type {
  WidgetEntry,
  WidgetRow,
  WidgetTimeline,
} from '../types/widget.types';

interface WidgetInput {
  place: Place;
  /** Undefined until the region has been loaded once. */
  snapshots: RiskSnapshot[] | undefined;
  entitlementRecord: EntitlementRecord;
  locale: Locale;
}

type WidgetContent = Omit<WidgetEntry, 'startsAt'>;

const buildMessage = (
  state: 'locked' | 'empty',
  title: string,
): WidgetContent => ({
  state,
  title,
  caption: '',
  rows: [],
  highestRow: null,
  smallAccessibilityLabel: title,
  mediumAccessibilityLabel: title,
});

const buildRow = (
  { pathogen, current, confirmed }: PersonalRisk,
  isOutOfDate: boolean,
  { t, formatLevel }: Locale,
): WidgetRow => {
  const level = isOutOfDate ? confirmed?.level : current?.level;
  return {
    pathogenName: t(`pathogen.${pathogen}`),
    levelName: formatLevel(level),
    tone: current?.level ?? 'noData',
    barCount: countFilledBars(level),
    trend: current?.trend ?? null,
  };
};

const getDataState = (
  snapshots: RiskSnapshot[],
  risks: PersonalRisk[],
  time: number,
) => {
  const updateTime = getUpdateTime(snapshots);
  if (updateTime === null) {
    return 'current';
  }
  if (risks.every(risk => !risk.current)) {
    return 'outOfDate';
  }
  return time >= getStaleTime(updateTime) ? 'stale' : 'current';
};

const buildLevels = (
  place: Place,
  snapshots: RiskSnapshot[],
  time: number,
  locale: Locale,
): WidgetContent => {
  const { t, formatDay, formatName, formatPair, joinList } = locale;
  const risks = assessRisks(snapshots, place.profile, toUtcDate(time));
  const state = getDataState(snapshots, risks, time);
  const isOutOfDate = state === 'outOfDate';
  const rows = risks.map(risk => buildRow(risk, isOutOfDate, locale));
  const highestPathogen = findHighestRisk(risks)?.pathogen;
  const highestRow =
    rows[risks.findIndex(risk => risk.pathogen === highestPathogen)] ??
    rows.reduce((highest, row) =>
      row.barCount > highest.barCount ? row : highest,
    );

  const asOf = risks
    .flatMap(risk => (isOutOfDate ? risk.confirmed : risk.current)?.asOf ?? [])
    .sort()
    .at(-1);
  const title = formatName(place.region.name);
  const caption = asOf
    ? t(state === 'current' ? 'widget.asOf' : `widget.${state}`, {
        date: formatDay(asOf),
      })
    : '';
  const formatLabel = (spokenRows: WidgetRow[]) =>
    joinList(
      [
        title,
        ...spokenRows.flatMap(row => [
          formatPair(row.pathogenName, row.levelName),
          row.trend ? t(`trend.${row.trend}`) : '',
        ]),
        caption,
      ].filter(Boolean),
    );
  return {
    state,
    title,
    caption,
    rows,
    highestRow,
    smallAccessibilityLabel: formatLabel([highestRow]),
    mediumAccessibilityLabel: formatLabel(rows),
  };
};

const buildContent = (
  { place, snapshots, locale }: WidgetInput,
  time: number,
): WidgetContent =>
  snapshots
    ? buildLevels(place, snapshots, time, locale)
    : buildMessage('empty', locale.t('widget.empty'));

/** `now`, then each later instant at which the data turns stale or can expire. */
const listChangeTimes = (snapshots: RiskSnapshot[], now: number): number[] => {
  const updateTime = getUpdateTime(snapshots);
  const times = Array.from(
    { length: MAX_PUBLICATION_AGE_DAYS + 1 },
    (_, index) => Date.parse(addDays(toUtcDate(now), index + 1)),
  );
  if (updateTime !== null && getStaleTime(updateTime) > now) {
    times.push(getStaleTime(updateTime));
  }
  return [now, ...times.sort((first, second) => first - second)];
};

/** Everything the widget shows from `now` on if no app code runs again. */
export const buildWidgetTimeline = (
  input: WidgetInput,
  now: number,
): WidgetTimeline => {
  const { entitlementRecord, snapshots = [], locale } = input;
  const { state, isLocked, needsVerification } = getEntitlement(
    entitlementRecord,
    now,
  );
  const lockedContent = buildMessage(
    'locked',
    locale.t(needsVerification ? 'billing.verifyTitle' : 'widget.locked'),
  );
  if (isLocked) {
    return { version: 1, entries: [{ startsAt: now, ...lockedContent }] };
  }

  // A yearly plan renews without the app, so only a trial locks by date.
  const lockTime =
    state === 'trial' ? getTrialEnd(entitlementRecord.trialStart ?? now) : null;
  const entries: WidgetEntry[] = [];
  let previousJson = '';
  for (const startsAt of listChangeTimes(snapshots, now).filter(
    time => lockTime === null || time < lockTime,
  )) {
    const content = buildContent(input, startsAt);
    const json = JSON.stringify(content);
    if (json !== previousJson) {
      entries.push({ startsAt, ...content });
    }
    previousJson = json;
  }
  if (lockTime !== null) {
    entries.push({ startsAt: lockTime, ...lockedContent });
  }
  return { version: 1, entries };
};
