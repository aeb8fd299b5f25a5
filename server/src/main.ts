import { runProgram } from './cli/runProgram';
import { createLivePublishers } from './ingest/livePublishers';

runProgram({ createPublishers: createLivePublishers, clock: Date.now });
