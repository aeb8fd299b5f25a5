import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs `action`, then lets pending promises and timers settle. Needs fake timers. */
export const runAndSettle = (action, durationMs = 100) =>
  act(async () => {
    void action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });

/** Starts the app in a new process and waits for its launch sync. */
export const launchApp = async phone => {
  jest.useFakeTimers();
  render(<App runtime={phone.createRuntime()} initialMetrics={METRICS} />);
  // Once for reading storage, and once for the sync that the first screen starts.
  await runAndSettle(() => {});
  await runAndSettle(() => {});
};

export const pressControl = async (role, name) => {
  await runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
  await runAndSettle(() => {});
};

afterEach(() => jest.useRealTimers());
