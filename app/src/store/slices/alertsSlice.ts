import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarDate, Pathogen } from '@tidemark/core';
import type { SentAlert } from '../../domain/alertHistory';
import { applyPushMessage, type AlertBaselines } from '../../domain/alerts';
import { toLocalDate } from '../../domain/time';
import type { PushMessage } from '../../types/push.types';

const MAX_HISTORY_LENGTH = 100;

interface AlertsState {
  baselines: AlertBaselines;
  lastAlertDays: Partial<Record<Pathogen, CalendarDate>>;
  /** Newest first. */
  history: SentAlert[];
  hasUnread: boolean;
  hasSentStopNotice: boolean;
}

const initialState: AlertsState = {
  baselines: { regional: {}, personal: {} },
  lastAlertDays: {},
  history: [],
  hasUnread: false,
  hasSentStopNotice: false,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    receivePushMessage: (state, { payload }: PayloadAction<PushMessage>) => {
      state.baselines = applyPushMessage(state.baselines, payload);
    },
    recordAlerts: (
      state,
      {
        payload,
      }: PayloadAction<{
        baselines: AlertBaselines;
        newAlerts: SentAlert[];
        earlierAlerts: SentAlert[];
      }>,
    ) => {
      state.baselines = payload.baselines;
      state.history = [...payload.newAlerts, ...payload.earlierAlerts].slice(
        0,
        MAX_HISTORY_LENGTH,
      );
      state.hasUnread &&= state.history.length > 0;
      for (const { pathogen, sentAt } of payload.newAlerts) {
        state.lastAlertDays[pathogen] = toLocalDate(sentAt);
        state.hasUnread = true;
      }
    },
    markAlertsRead: state => {
      state.hasUnread = false;
    },
    setStopNoticeSent: (state, { payload }: PayloadAction<boolean>) => {
      state.hasSentStopNotice = payload;
    },
  },
});

export const {
  receivePushMessage,
  recordAlerts,
  markAlertsRead,
  setStopNoticeSent,
} = alertsSlice.actions;
