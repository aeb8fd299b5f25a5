import {
  createLinkingStub,
  createNotifeeStub,
} from '../test/native/libraryStubs';
import { createNotifeeNotifier } from './notifeeNotifier';

const NOTIFICATION = {
  id: 'alert.flu',
  title: 'Flu in <b>A & B</b>',
  body: 'Below <5',
  link: 'tidemark://pathogen/flu?placeId=1',
  channel: { id: 'alerts', name: 'Level changes' },
};

const createNotifier = os => {
  const notifeeLibrary = createNotifeeStub();
  const linking = createLinkingStub();
  const notifier = createNotifeeNotifier({ notifeeLibrary, linking, os });
  return { notifier, notifee: notifeeLibrary.default, linking };
};

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorization status %i is %s', async (authorizationStatus, expected) => {
  const { notifier, notifee } = createNotifier('ios');
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
  expect(await notifier.requestPermission()).toBe(expected);
});

test('a blocked alerts channel counts as denied', async () => {
  const { notifier, notifee } = createNotifier('android');
  notifee.isChannelBlocked.mockResolvedValue(true);
  expect(await notifier.getPermission()).toBe('denied');
});

test('escapes every text on Android', async () => {
  const { notifier, notifee } = createNotifier('android');
  await notifier.show(NOTIFICATION);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Flu in &lt;b&gt;A &amp; B&lt;/b&gt;',
    body: 'Below &lt;5',
    android: { style: { text: 'Below &lt;5' } },
  });
});

test('leaves text as it is on iOS', async () => {
  const { notifier, notifee } = createNotifier('ios');
  await notifier.show(NOTIFICATION);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: NOTIFICATION.title,
    body: NOTIFICATION.body,
  });
});

test.each([
  ['alerts', { importance: 4, sound: 'default' }],
  ['recaps', { importance: 3, sound: 'default' }],
  ['silent', { importance: 2 }],
])('the Android channel %s has %p', async (id, expected) => {
  const { notifier, notifee } = createNotifier('android');
  const channel = { id, name: 'Name' };
  await notifier.show({ ...NOTIFICATION, channel });
  expect(notifee.createChannel).toHaveBeenCalledWith({
    ...channel,
    ...expected,
  });
});

test.each([
  ['alerts', { sound: 'default' }],
  ['silent', {}],
])('on iOS the channel %s has %p', async (id, expected) => {
  const { notifier, notifee } = createNotifier('ios');
  await notifier.show({ ...NOTIFICATION, channel: { id, name: 'Name' } });
  expect(notifee.displayNotification.mock.lastCall[0].ios).toStrictEqual(
    expected,
  );
});

test('opens the notification settings on Android', async () => {
  const { notifier, notifee } = createNotifier('android');
  await notifier.openSettings();
  expect(notifee.openNotificationSettings).toHaveBeenCalled();
});

test("opens the app's settings on iOS", async () => {
  const { notifier, linking } = createNotifier('ios');
  await notifier.openSettings();
  expect(linking.openSettings).toHaveBeenCalled();
});
