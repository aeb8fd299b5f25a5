import {
  compareLevels,
  type CalendarDate,
  type Level,
  type Pathogen,
} from '@tidemark/core';
import { getTopic, type PushMessage, type Topic } from '../types/push.types';
import type { PersonalRisk } from './personalRisk';
import type { Place, PlaceRegion } from './place';

interface RegionalBaseline {
  /** The newest confirmed level, as of the server time `confirmedAt`. */
  level: Level;
  confirmedAt: string;
  notifiedLevel: Level;
}

interface PersonalBaseline {
  notifiedLevel: Level;
  weekEnd: CalendarDate;
}

/** The levels that the user already knows. An alert is a difference from these. */
export interface AlertBaselines {
  regional: Partial<Record<Topic, RegionalBaseline>>;
  personal: Partial<Record<string, PersonalBaseline>>;
}

export interface AlertChange {
  kind: 'regionalRise' | 'regionalDrop' | 'personalRise';
  placeId: number;
  region: PlaceRegion;
  level: Level;
}

/** A place's risk for a pathogen whose alerts are switched on. */
export interface WatchedRisk {
  place: Place;
  risk: PersonalRisk;
}

/** A region or profile edit changes the key, which starts a new baseline. */
const getPersonalKey = ({ place, risk }: WatchedRisk): string | null =>
  place.alertPrefs.personal && risk.modifiers.length > 0
    ? [
        place.id,
        place.region.id,
        risk.pathogen,
        ...risk.modifiers.map(({ points }) => points),
      ].join('.')
    : null;

export const applyPushMessage = (
  baselines: AlertBaselines,
  message: PushMessage,
): AlertBaselines => {
  const { regionId, pathogen, level, confirmedAt } = message;
  const topic = getTopic(regionId, pathogen);
  const baseline = baselines.regional[topic];
  if (
    !baseline ||
    Date.parse(confirmedAt) <= Date.parse(baseline.confirmedAt)
  ) {
    return baselines;
  }
  return {
    ...baselines,
    regional: {
      ...baselines.regional,
      [topic]: { ...baseline, level, confirmedAt },
    },
  };
};

const findRegionalChange = (
  baselines: AlertBaselines,
  { place, risk }: WatchedRisk,
): AlertChange | null => {
  const baseline = baselines.regional[getTopic(place.region.id, risk.pathogen)];
  if (!baseline || baseline.level === baseline.notifiedLevel) {
    return null;
  }
  const isRise = compareLevels(baseline.level, baseline.notifiedLevel) > 0;
  return {
    kind: isRise ? 'regionalRise' : 'regionalDrop',
    placeId: place.id,
    region: place.region,
    level: baseline.level,
  };
};

const findPersonalRise = (
  baselines: AlertBaselines,
  watched: WatchedRisk,
): AlertChange | null => {
  const { place, risk } = watched;
  const key = getPersonalKey(watched);
  const baseline = key === null ? undefined : baselines.personal[key];
  if (
    !baseline ||
    !risk.confirmed ||
    compareLevels(risk.confirmed.level, baseline.notifiedLevel) <= 0
  ) {
    return null;
  }
  return {
    kind: 'personalRise',
    placeId: place.id,
    region: place.region,
    level: risk.confirmed.level,
  };
};

/** The net changes of one pathogen, with each region and level named once. */
export const findChanges = (
  baselines: AlertBaselines,
  watchedRisks: WatchedRisk[],
  pathogen: Pathogen,
): AlertChange[] => {
  const candidates = watchedRisks.filter(
    ({ risk }) => risk.pathogen === pathogen,
  );
  const changes = [
    ...candidates.flatMap(
      watched => findRegionalChange(baselines, watched) ?? [],
    ),
    ...candidates.flatMap(
      watched => findPersonalRise(baselines, watched) ?? [],
    ),
  ];
  return changes.filter(
    change =>
      change ===
      changes.find(
        ({ region, level }) =>
          region.id === change.region.id && level === change.level,
      ),
  );
};

/**
 * The baselines after alerts for `sentPathogens` went out. A newly watched risk
 * starts at its present level, and one no longer watched is removed.
 */
export const advanceBaselines = (
  baselines: AlertBaselines,
  watchedRisks: WatchedRisk[],
  sentPathogens: Pathogen[],
): AlertBaselines => {
  const next: AlertBaselines = { regional: {}, personal: {} };
  for (const watched of watchedRisks) {
    const { place, risk } = watched;
    const isSent = sentPathogens.includes(risk.pathogen);
    const topic = getTopic(place.region.id, risk.pathogen);
    next.regional[topic] = advanceRegionalBaseline(
      baselines.regional[topic],
      risk,
      isSent,
    );
    const key = getPersonalKey(watched);
    if (key !== null) {
      next.personal[key] = advancePersonalBaseline(
        baselines.personal[key],
        risk,
        isSent,
      );
    }
  }
  return next;
};

const advanceRegionalBaseline = (
  baseline: RegionalBaseline | undefined,
  { snapshots }: PersonalRisk,
  isSent: boolean,
): RegionalBaseline | undefined => {
  if (baseline) {
    return isSent ? { ...baseline, notifiedLevel: baseline.level } : baseline;
  }
  const newest = snapshots.at(-1);
  return (
    newest && {
      level: newest.confirmedLevel,
      confirmedAt: newest.updatedAt,
      notifiedLevel: newest.confirmedLevel,
    }
  );
};

const advancePersonalBaseline = (
  baseline: PersonalBaseline | undefined,
  { confirmed }: PersonalRisk,
  isSent: boolean,
): PersonalBaseline | undefined => {
  if (!confirmed) {
    return baseline;
  }
  const present = {
    notifiedLevel: confirmed.level,
    weekEnd: confirmed.weekEnd,
  };
  if (!baseline) {
    return present;
  }
  if (compareLevels(confirmed.level, baseline.notifiedLevel) > 0) {
    return isSent ? present : baseline;
  }
  // Lowered only by a later week, so that revisions cannot repeat an alert.
  return confirmed.weekEnd > baseline.weekEnd ? present : baseline;
};
