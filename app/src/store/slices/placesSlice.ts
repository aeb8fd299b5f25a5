import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DAY_MS } from '@tidemark/core';
import {
  MAX_PLACE_COUNT,
  type Place,
  type PlaceDraft,
} from '../../domain/place';
import { toLocalDate } from '../../domain/time';
import { completeOnboarding } from '../actions';
import { recordServerTime } from './clockSlice';

interface PlacesState {
  items: Place[];
  /** An id that matches no place selects the first one. */
  activeId: number | null;
  widgetId: number | null;
  nextId: number;
}

const initialState: PlacesState = {
  items: [],
  activeId: null,
  widgetId: null,
  nextId: 1,
};

const appendPlace = (
  state: PlacesState,
  { payload }: PayloadAction<{ draft: PlaceDraft; now: number }>,
) => {
  if (state.items.length < MAX_PLACE_COUNT) {
    state.items.push({
      ...payload.draft,
      id: state.nextId,
      followedSince: toLocalDate(payload.now),
    });
    state.activeId = state.nextId;
    state.nextId += 1;
  }
};

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    addPlace: appendPlace,
    updatePlace: (
      state,
      {
        payload,
      }: PayloadAction<{
        id: number;
        changes: Partial<PlaceDraft>;
        now: number;
      }>,
    ) => {
      const place = state.items.find(({ id }) => id === payload.id);
      if (!place) {
        return;
      }
      const { region = place.region } = payload.changes;
      if (region.id !== place.region.id) {
        place.followedSince = toLocalDate(payload.now);
      }
      Object.assign(place, payload.changes);
    },
    removePlace: (state, { payload }: PayloadAction<number>) => {
      if (state.items.length > 1) {
        state.items = state.items.filter(({ id }) => id !== payload);
      }
    },
    setActivePlace: (state, { payload }: PayloadAction<number>) => {
      state.activeId = payload;
    },
    setWidgetPlace: (state, { payload }: PayloadAction<number>) => {
      state.widgetId = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(completeOnboarding, (state, action) => {
        if (state.items.length === 0) {
          appendPlace(state, action);
        }
      })
      .addCase(recordServerTime, (state, { payload: { serverTime } }) => {
        // A day written under a fast clock would hold back every recap.
        for (const place of state.items) {
          if (place.followedSince > toLocalDate(serverTime + DAY_MS)) {
            place.followedSince = toLocalDate(serverTime);
          }
        }
      });
  },
});

export const {
  addPlace,
  updatePlace,
  removePlace,
  setActivePlace,
  setWidgetPlace,
} = placesSlice.actions;
