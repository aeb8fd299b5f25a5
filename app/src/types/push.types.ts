import type { Level, Pathogen } from '@tidemark/core';
import type { Unsubscribe } from './device.types';

/** A region id and a pathogen, such as `DE-BY.flu`. */
export type Topic = `${string}.${Pathogen}`;

export const getTopic = (regionId: string, pathogen: Pathogen): Topic =>
  `${regionId}.${pathogen}`;

/** A topic's newest confirmed level. The same message may arrive many times. */
export interface PushMessage {
  regionId: string;
  pathogen: Pathogen;
  level: Level;
  /** ISO timestamp on the server's clock. */
  confirmedAt: string;
}

export interface PushService {
  /** Messages still reach `onMessage` after `denied`; only the OS hides them. */
  subscribe(
    regionId: string,
    pathogens: Pathogen[],
  ): Promise<'granted' | 'denied'>;
  unsubscribe(topic: Topic): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

/** With no vendor to wake the app, each sync asks for the messages. */
export interface PolledPushService extends PushService {
  poll(): Promise<void>;
}
