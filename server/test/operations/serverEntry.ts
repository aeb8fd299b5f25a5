// The release entry, with the loopback publisher in place of the live ones.
import { createShiftedClock } from '../../dev/shiftedClock';
import { runProgram } from '../../src/cli/runProgram';
import { createHttpDownloader } from '../../src/sources/download/httpDownloader';
import { createCsvSource, getReleaseTime } from './testSources';

runProgram({
  clock: createShiftedClock(getReleaseTime(1)).clock,
  createPublishers: () => ({
    sources: [createCsvSource(process.env.PUBLISHER_URL, 'official')],
    newsSources: [],
    openDownloadSession: createHttpDownloader(),
  }),
});
