import { useState } from 'react';
import { advanceServerClock, type DevSession } from '../../devSession';
import { STORE_BEHAVIOURS, type PretendStore } from '../../pretendStore';
import type { Simulation, SimulationState } from '../simulation';

export interface PhoneControlsProps {
  mode: DevSession['mode'];
  simulation: Simulation;
  pretendStore: PretendStore;
  onSync(): Promise<void>;
}

const SELECTS = [
  {
    key: 'clockSkewDays',
    label: 'Phone clock error, days',
    values: [0, -30, 1, 3, 8, 15, 3650],
  },
  {
    key: 'permission',
    label: 'Notification permission',
    values: ['undetermined', 'granted', 'denied'],
  },
  { key: 'fontScale', label: 'Font scale', values: [1, 1.3, 2] },
  { key: 'push', label: 'Push, after a reload', values: ['topics', 'local'] },
  { key: 'storeBehaviour', label: 'Store behaviour', values: STORE_BEHAVIOURS },
] as const;

const ACCOUNT_STATES = ['yearly', 'lifetime', 'lapsed', null] as const;

export const PhoneControls = ({
  mode,
  simulation,
  pretendStore,
  onSync,
}: PhoneControlsProps) => {
  const state = simulation.getState();
  const [isBusy, setIsBusy] = useState(false);

  /** Each change is followed by a sync, as when the user returns to the app. */
  const applyChange = async (change: () => unknown) => {
    setIsBusy(true);
    try {
      await change();
      await onSync();
    } finally {
      setIsBusy(false);
    }
  };
  const updateState = (update: Partial<SimulationState>) =>
    applyChange(() => simulation.update(update));
  const advanceClock = (dayCount: number) =>
    applyChange(async () =>
      simulation.setServerTime(
        (await advanceServerClock(location.origin, dayCount)).now,
      ),
    );

  return (
    <fieldset disabled={isBusy}>
      <h2>
        {new Date(simulation.getTime()).toLocaleString('en-GB', {
          dateStyle: 'full',
          timeStyle: 'short',
        })}
      </h2>
      <div className="buttons">
        {mode !== 'live' && (
          <>
            <button onClick={() => advanceClock(1)}>+1 day</button>
            <button onClick={() => advanceClock(7)}>+1 week</button>
          </>
        )}
        <button onClick={() => updateState({})}>Sync now</button>
      </div>
      <label>
        Offline
        <input
          type="checkbox"
          checked={state.isOffline}
          onChange={event => updateState({ isOffline: event.target.checked })}
        />
      </label>
      {SELECTS.map(({ key, label, values }) => (
        <label key={key}>
          {label}
          <select
            value={state[key]}
            onChange={event =>
              updateState({ [key]: values[event.target.selectedIndex] })
            }
          >
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <h2>Store account, changed on another device</h2>
      <div className="buttons">
        {ACCOUNT_STATES.map(accountState => (
          <button
            key={accountState}
            onClick={() =>
              pretendStore.setPurchase(
                accountState && { state: accountState, expiresAt: null },
              )
            }
          >
            Set {accountState ?? 'empty'}
          </button>
        ))}
        <button onClick={pretendStore.approvePendingPurchase}>
          Approve pending
        </button>
      </div>
    </fieldset>
  );
};
