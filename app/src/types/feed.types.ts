import type {
  LevelChange,
  OutbreakPage,
  OutbreakPathogen,
  Region,
  RiskSnapshot,
  SourceInfo,
} from '@tidemark/core';
import type { Unsubscribe } from './device.types';

/**
 * A request rejects after 10 s, on a network error, on an HTTP error status and
 * on a body that does not match the contract. A 404 for a region resolves to [].
 */
export interface Feed {
  getRegions(): Promise<Region[]>;
  getSnapshots(regionId: string, weekCount: number): Promise<RiskSnapshot[]>;
  getLevelChanges(regionId: string): Promise<LevelChange[]>;
  getOutbreaks(
    pathogen: OutbreakPathogen | null,
    cursor: string | null,
  ): Promise<OutbreakPage>;
  getSources(): Promise<SourceInfo[]>;
  /** Reports the server's clock, in epoch ms, before each valid response resolves. */
  onServerTime(listener: (serverTime: number) => void): Unsubscribe;
}
