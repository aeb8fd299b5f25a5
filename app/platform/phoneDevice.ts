// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import * as notifeeLibrary from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform, Share } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Device } from '../src/types/device.types';
import { createConnectivitySubscriber } from './connectivity';
import { createDeepLinks } from './deepLinks';
import { createNotifeeNotifier } from './notifeeNotifier';
import NativeWidgetStorage from './specs/NativeWidgetStorage';
import { WebPage } from './WebPage';

/** Binds the phone's libraries. Call once, as the bundle loads. */
export const createPhoneDevice = (): Device => ({
  // The library excludes its databases from iCloud backups.
  storage: createAsyncStorage('tidemark'),
  notifier: createNotifeeNotifier({
    notifeeLibrary,
    linking: Linking,
    os: Platform.OS,
  }),
  widget: {
    publish: timeline =>
      NativeWidgetStorage.saveTimeline(JSON.stringify(timeline)),
    clear: () => NativeWidgetStorage.deleteTimeline(),
  },
  deepLinks: createDeepLinks({ notifeeLibrary, linking: Linking }),
  WebPage,
  getTime: Date.now,
  getLocaleTags: () => getLocales().map(locale => locale.languageTag),
  onConnectivityChange: createConnectivitySubscriber(NetInfo),
  shareText: async text => {
    await Share.share({ message: text });
  },
  // eslint-disable-next-line no-console -- React Native sends it to the OS log.
  logError: (context, error) => console.error(context, error),
});
