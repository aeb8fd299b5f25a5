import { createBackgroundFetchStub } from '../test/native/libraryStubs';
import { registerBackgroundSync } from './backgroundSync';

const registerSync = (os, backgroundFetch = createBackgroundFetchStub()) => {
  const dependencies = {
    backgroundFetch,
    os,
    sync: jest.fn(),
    logError: jest.fn(),
  };
  return { ...dependencies, ...registerBackgroundSync(dependencies) };
};

test('iOS is configured as the bundle loads', () => {
  expect(registerSync('ios').backgroundFetch.configure).toHaveBeenCalled();
});

test('a headless Android launch does not reschedule the running job', () => {
  expect(
    registerSync('android').backgroundFetch.configure,
  ).not.toHaveBeenCalled();
});

test('mounting on Android schedules a job that outlives the app', () => {
  const { backgroundFetch, handleAppMount } = registerSync('android');
  handleAppMount();
  expect(backgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('finishes the task only after the sync', async () => {
  const { backgroundFetch, sync } = registerSync('ios');
  const [, runTask] = backgroundFetch.configure.mock.lastCall;
  sync.mockResolvedValue(undefined);
  const task = runTask('task');
  expect(backgroundFetch.finish).not.toHaveBeenCalled();
  await task;
  expect(backgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes the task when iOS reports a timeout', () => {
  const { backgroundFetch } = registerSync('ios');
  const [, , handleTimeout] = backgroundFetch.configure.mock.lastCall;
  handleTimeout('task');
  expect(backgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('a headless timeout finishes the task without another sync', async () => {
  const { backgroundFetch, sync } = registerSync('android');
  const [runHeadless] = backgroundFetch.registerHeadlessTask.mock.lastCall;
  await runHeadless({ taskId: 'task', timeout: true });
  expect(sync).not.toHaveBeenCalled();
  expect(backgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('logs that Background App Refresh is off', async () => {
  const backgroundFetch = createBackgroundFetchStub();
  const error = new Error('1');
  backgroundFetch.configure.mockRejectedValue(error);
  const { logError } = registerSync('ios', backgroundFetch);
  await new Promise(setImmediate);
  expect(logError).toHaveBeenCalledWith(expect.any(String), error);
});
