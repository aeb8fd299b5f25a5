import { registerBackgroundSync } from '../../platform/backgroundSync';
import { createNotifeeNotifier } from '../../platform/notifeeNotifier';
import { createOnboardedPhone } from '../support/testPhone';
import {
  createBackgroundFetchStub,
  createLinkingStub,
  createNotifeeStub,
} from './libraryStubs';

// Android fires no timer while the activity is in the background.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('with no screen mounted on %s', os => {
  /** Flu has risen from Moderate to High in the week since the app last ran. */
  const createPhoneAfterRise = async () => {
    const onboarding = createOnboardedPhone({
      scores: { 'DE-BY': { flu: [40, 55, 55] } },
    });
    await jest.advanceTimersByTimeAsync(1000);
    const phone = await onboarding;
    phone.advanceDays(7);

    const notifeeLibrary = createNotifeeStub();
    const linking = createLinkingStub();
    phone.device.notifier = createNotifeeNotifier({
      notifeeLibrary,
      linking,
      os,
    });
    const listNotifications = id =>
      notifeeLibrary.default.displayNotification.mock.calls
        .map(([notification]) => notification)
        .filter(notification => notification.id === id);
    return { phone, listNotifications };
  };

  const runTaskInNewProcess = async phone => {
    const backgroundFetch = createBackgroundFetchStub();
    const { sync, device } = phone.createRuntime();
    registerBackgroundSync({
      backgroundFetch,
      os,
      sync,
      logError: device.logError,
    });
    if (os === 'ios') {
      const [, runTask] = backgroundFetch.configure.mock.lastCall;
      await runTask('task');
    } else {
      const [runHeadless] = backgroundFetch.registerHeadlessTask.mock.lastCall;
      await runHeadless({ taskId: 'task', timeout: false });
    }
    return backgroundFetch;
  };

  test('the task shows an alert that links to the pathogen', async () => {
    const { phone, listNotifications } = await createPhoneAfterRise();
    await runTaskInNewProcess(phone);
    expect(listNotifications('alert.flu')).toMatchObject([
      {
        title: 'Flu in Bavaria',
        body: expect.stringContaining('High'),
        data: { link: 'tidemark://pathogen/flu?placeId=1' },
      },
    ]);
  });

  test('a task on the next day does not repeat the alert', async () => {
    const { phone, listNotifications } = await createPhoneAfterRise();
    await runTaskInNewProcess(phone);
    phone.advanceDays(1);
    await runTaskInNewProcess(phone);
    expect(listNotifications('alert.flu')).toHaveLength(1);
  });

  test('a store that never answers neither delays nor repeats the alert', async () => {
    const { phone, listNotifications } = await createPhoneAfterRise();
    jest
      .spyOn(phone.billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise(() => {}));
    void runTaskInNewProcess(phone);
    await jest.advanceTimersByTimeAsync(0);
    expect(listNotifications('alert.flu')).toHaveLength(1);

    await runTaskInNewProcess(phone);

    expect(listNotifications('alert.flu')).toHaveLength(1);
  });

  test('the task updates the widget', async () => {
    const { phone } = await createPhoneAfterRise();
    await runTaskInNewProcess(phone);
    expect(phone.getWidgetEntry().highestRow).toMatchObject({
      pathogenName: 'Flu',
      tone: 'high',
    });
  });

  test('the task announces a due recap', async () => {
    const { phone, listNotifications } = await createPhoneAfterRise();
    phone.advanceDays(7);
    await runTaskInNewProcess(phone);
    expect(listNotifications('recap')).toHaveLength(1);
  });

  test('the task finishes when the feed is unreachable', async () => {
    const { phone } = await createPhoneAfterRise();
    phone.feed.isOffline = true;
    const backgroundFetch = await runTaskInNewProcess(phone);
    expect(backgroundFetch.finish).toHaveBeenCalledWith('task');
  });
});
