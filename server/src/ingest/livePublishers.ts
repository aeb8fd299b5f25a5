import type { Config } from '../config';
import { NEWS_SOURCES } from '../outbreaks/newsSources';
import { createHttpDownloader } from '../sources/download/httpDownloader';
import { createSources } from '../sources/registry';
import type { Publishers } from './import.types';

export const createLivePublishers = (config: Config): Publishers => ({
  sources: createSources(config.sourceOptions),
  newsSources: NEWS_SOURCES,
  openDownloadSession: createHttpDownloader({
    operatorContact: config.operatorContact,
  }),
});
