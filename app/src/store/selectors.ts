import { toUtcDate } from '@tidemark/core';
import { getEntitlement } from '../domain/entitlement';
import { getEffectiveTime } from '../domain/time';
import type { RootState } from './rootReducer';

export const selectNow = (state: RootState, deviceTime = state.device.time) =>
  getEffectiveTime({ serverTime: state.clock.lastServerTime, deviceTime });

export const selectUtcToday = (state: RootState) => toUtcDate(selectNow(state));

export const selectEntitlement = (state: RootState) =>
  getEntitlement(state.entitlement, selectNow(state));

/** Verification is overdue only because the store has not been asked since. */
export const selectIsAwaitingStore = (state: RootState) =>
  selectEntitlement(state).needsVerification &&
  state.device.storeCheckedAt <= state.entitlement.verifiedAt;

const selectPlace = ({ places }: RootState, placeId: number | null) =>
  places.items.find(({ id }) => id === placeId) ?? places.items[0];

export const selectActivePlace = (state: RootState) =>
  selectPlace(state, state.places.activeId);

export const selectWidgetPlace = (state: RootState) =>
  selectPlace(state, state.places.widgetId);

export const selectRegionIds = (state: RootState) => [
  ...new Set(state.places.items.map(({ region }) => region.id)),
];

/** Alerts and recaps stop behind the paywall. */
export const selectUnlockedPlaces = (state: RootState) =>
  selectEntitlement(state).isLocked ? [] : state.places.items;
