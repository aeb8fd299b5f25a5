import type { ComponentType } from 'react';
import type { Widget } from './widget.types';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The `tidemark://` URL that a tap opens. */
  link: string;
  /** `name` is translated, for Android's settings. `silent` makes no sound. */
  channel: { id: 'alerts' | 'recaps' | 'silent'; name: string };
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  cancelAll(): Promise<void>;
}

/** `tidemark://` URLs from other apps, the widget and notification taps. */
export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface WebPageProps {
  url: string;
  onLoadEnd(): void;
  onError(): void;
}

export interface Device {
  storage: KeyValueStorage;
  notifier: Notifier;
  widget: Widget;
  deepLinks: DeepLinks;
  /** Fills its parent with an https page and keeps no cookies or history. */
  WebPage: ComponentType<WebPageProps>;
  /** The phone's clock, in epoch ms. */
  getTime(): number;
  /** BCP 47 tags, most preferred first. */
  getLocaleTags(): string[];
  onConnectivityChange(listener: () => void): Unsubscribe;
  shareText(text: string): Promise<void>;
  /** Records a handled failure in the device's own log. */
  logError(context: string, error: unknown): void;
}
