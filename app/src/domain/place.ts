import type { CalendarDate, LocalizedName, Pathogen } from '@tidemark/core';
import type { Profile } from './profile';

export const MAX_PLACE_COUNT = 6;
export const MAX_LABEL_LENGTH = 30;

/** Stored with the place, so that Home never needs the region list. */
export interface PlaceRegion {
  id: string;
  name: LocalizedName;
}

export type AlertPrefs = Record<Pathogen | 'personal', boolean>;

export const DEFAULT_ALERT_PREFS: AlertPrefs = {
  flu: true,
  rsv: true,
  covid: true,
  personal: true,
};

export interface PlaceDraft {
  /** Empty when the user gave none. */
  label: string;
  region: PlaceRegion;
  profile: Profile;
  alertPrefs: AlertPrefs;
}

/** A followed region and, optionally, the person who lives there. */
export interface Place extends PlaceDraft {
  id: number;
  /** The local day on which `region` was chosen. */
  followedSince: CalendarDate;
}

/** A labelled place may be someone else, so texts do not address it as "you". */
export const getSubject = (place: Place) => (place.label ? 'other' : 'self');
