import type { Pathogen } from '@tidemark/core';
import type { AlertChange } from './alerts';
import type { Place } from './place';

export interface SentAlert {
  pathogen: Pathogen;
  /** Epoch ms. */
  sentAt: number;
  changes: AlertChange[];
}

/** Drops what belonged only to a place or region that is no longer followed. */
export const pruneAlertHistory = (
  history: SentAlert[],
  places: Place[],
): SentAlert[] =>
  history
    .map(alert => ({
      ...alert,
      changes: alert.changes.flatMap(change => {
        const regionPlaces = places.filter(
          ({ region }) => region.id === change.region.id,
        );
        const ownPlace = regionPlaces.find(({ id }) => id === change.placeId);
        const place =
          change.kind === 'personalRise'
            ? ownPlace
            : ownPlace ?? regionPlaces[0];
        return place ? { ...change, placeId: place.id } : [];
      }),
    }))
    .filter(alert => alert.changes.length > 0);
