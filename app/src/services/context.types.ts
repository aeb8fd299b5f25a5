import type { QueryClient } from '@tanstack/react-query';
import type { RiskSnapshot } from '@tidemark/core';
import type { Queries } from '../api/queries';
import type { Locale } from '../i18n/locale';
import type { Services } from '../runtime/selectServices';
import type { AppStore } from '../store/createStore';

export interface ServiceContext extends Services {
  store: AppStore;
  queryClient: QueryClient;
  queries: Queries;
  getNow(): number;
  getLocale(): Locale;
  getCachedSnapshots(regionId: string): RiskSnapshot[] | undefined;
}
