import {
  createLinkingStub,
  createNotifeeStub,
} from '../test/native/libraryStubs';
import { createDeepLinks } from './deepLinks';

const FLU_LINK = 'tidemark://pathogen/flu?placeId=1';
const notification = { data: { link: FLU_LINK } };
const { EventType } = createNotifeeStub();
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification } };

const createLinks = () => {
  const notifeeLibrary = createNotifeeStub();
  const notifee = notifeeLibrary.default;
  const linking = createLinkingStub();
  const deepLinks = createDeepLinks({ notifeeLibrary, linking });
  return {
    deepLinks,
    notifee,
    linking,
    listener: jest.fn(),
    emitForeground: notifee.onForegroundEvent.mock.lastCall[0],
    emitBackground: notifee.onBackgroundEvent.mock.lastCall[0],
    emitUrl: linking.addEventListener.mock.lastCall[1],
  };
};

test('a launch from the icon has no initial URL', async () => {
  expect(await createLinks().deepLinks.getInitialUrl()).toBeNull();
});

test('a launch from the widget has its URL', async () => {
  const { deepLinks, linking } = createLinks();
  linking.getInitialURL.mockResolvedValue('tidemark://home');
  expect(await deepLinks.getInitialUrl()).toBe('tidemark://home');
});

test("a launch from a notification has the notification's link", async () => {
  const { deepLinks, notifee } = createLinks();
  notifee.getInitialNotification.mockResolvedValue({ notification });
  expect(await deepLinks.getInitialUrl()).toBe(FLU_LINK);
});

test('a press before the app mounts is the initial URL, once', async () => {
  const { deepLinks, notifee, emitBackground } = createLinks();
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  await emitBackground(PRESS_EVENT);
  expect(await deepLinks.getInitialUrl()).toBe(FLU_LINK);
  expect(await deepLinks.getInitialUrl()).toBeNull();
});

test('a press with no subscriber reaches the next one', async () => {
  const { deepLinks, listener, emitForeground } = createLinks();
  await emitForeground(PRESS_EVENT);
  deepLinks.subscribe(listener);
  expect(listener.mock.calls).toEqual([[FLU_LINK]]);
});

test('a press in the background reaches the subscriber', async () => {
  const { deepLinks, listener, emitBackground } = createLinks();
  deepLinks.subscribe(listener);
  await emitBackground(PRESS_EVENT);
  expect(listener.mock.calls).toEqual([[FLU_LINK]]);
});

test('a URL from another app reaches the subscriber', () => {
  const { deepLinks, listener, emitUrl } = createLinks();
  deepLinks.subscribe(listener);
  emitUrl({ url: 'tidemark://recap' });
  expect(listener.mock.calls).toEqual([['tidemark://recap']]);
});

test('dismissing a notification opens nothing', async () => {
  const { deepLinks, listener, emitForeground } = createLinks();
  deepLinks.subscribe(listener);
  await emitForeground({ ...PRESS_EVENT, type: EventType.DISMISSED });
  expect(listener).not.toHaveBeenCalled();
});
