import { DAY_MS } from '@tidemark/core';
import { createEmitter } from '../../src/runtime/emitter';
import type {
  LocalNotification,
  NotificationPermission,
} from '../../src/types/device.types';
import type { WidgetTimeline } from '../../src/types/widget.types';
import type { DevSession } from '../devSession';
import type { StoreBehaviour } from '../pretendStore';

/** The simulated phone: what the dev panel sets, and what the app sends to the OS. */
export interface SimulationState {
  isOffline: boolean;
  /** Days by which the phone's clock is ahead of the server's. */
  clockSkewDays: number;
  fontScale: number;
  permission: NotificationPermission;
  storeBehaviour: StoreBehaviour;
  push: 'topics' | 'local';
  notifications: LocalNotification[];
  widgetTimeline: WidgetTimeline | null;
  sharedText: string | null;
}

const INITIAL_STATE: SimulationState = {
  isOffline: false,
  clockSkewDays: 0,
  fontScale: 1,
  permission: 'undetermined',
  storeBehaviour: 'purchased',
  push: 'topics',
  notifications: [],
  widgetTimeline: null,
  sharedText: null,
};

export type Simulation = ReturnType<typeof createSimulation>;

const getServerTimeKey = (session: DevSession) =>
  `${session.storageKey}/dev.serverTime`;

/** Restarting the dev server resets its clock, which leaves stored data dated in the future. */
const clearStorageAfterClockReset = (session: DevSession) => {
  if (session.now < Number(localStorage.getItem(getServerTimeKey(session)))) {
    Object.keys(localStorage)
      .filter(key => key.startsWith(`${session.storageKey}/`))
      .forEach(key => localStorage.removeItem(key));
  }
};

export const createSimulation = (session: DevSession) => {
  clearStorageAfterClockReset(session);
  const storageKey = `${session.storageKey}/dev.simulation`;
  const changes = createEmitter();
  let state: SimulationState = {
    ...INITIAL_STATE,
    ...JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
  };
  let serverClockOffset = session.now - Date.now();

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    update: (update: Partial<SimulationState>) => {
      state = { ...state, ...update };
      localStorage.setItem(storageKey, JSON.stringify(state));
      changes.emit();
    },
    getTime: () =>
      Date.now() + serverClockOffset + state.clockSkewDays * DAY_MS,
    setServerTime: (serverTime: number) => {
      serverClockOffset = serverTime - Date.now();
      localStorage.setItem(getServerTimeKey(session), String(serverTime));
    },
    openedLinks: createEmitter<string>(),
  };
};
