import { Command } from 'commander';
import pino from 'pino';
import type { Clock } from '../clock';
import { loadEnvironment, readConfig, type Config } from '../config';
import { checkConnection } from '../db/checkConnection';
import { connectDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import type { ImportContext, Publishers } from '../ingest/import.types';
import { exitWithError } from '../operatorError';
import { startServer } from '../startServer';
import {
  runAcceptCommand,
  runImportCommand,
  runRecordCommand,
  runStatusCommand,
} from './commands';

interface ProgramServices {
  createPublishers(config: Config): Publishers;
  clock: Clock;
}

const loadConfig = (): Config => readConfig(loadEnvironment());

const openContext = async (
  { createPublishers, clock }: ProgramServices,
  config: Config,
): Promise<ImportContext> => {
  await checkConnection(config.database.url);
  const db = connectDatabase(config.database);
  await migrateDatabase(db, config.database.schema);
  // Standard output is kept for the commands' tables.
  const logger = pino({ level: config.logLevel }, process.stderr);
  return { ...createPublishers(config), db, clock, logger };
};

/** Runs the command named on the process's command line. */
export const runProgram = (services: ProgramServices): void => {
  const runCommand = async (
    command: (context: ImportContext) => Promise<void>,
  ) => {
    const context = await openContext(services, loadConfig());
    await command(context).finally(() => context.db.destroy());
  };

  const program = new Command('tidemark');
  program
    .command('serve')
    .description('migrate, then run the API and the worker (see ROLE)')
    .action(async () => {
      const config = loadConfig();
      await startServer(await openContext(services, config), config);
    });
  program
    .command('status')
    .description("show each source's last success, newest week and hold")
    .action(() => runCommand(runStatusCommand));
  program
    .command('import [sources...]')
    .description('download and import these sources now, or all of them')
    .action((sourceIds: string[]) =>
      runCommand(context => runImportCommand(context, sourceIds)),
    );
  program
    .command('accept <source>')
    .description('store a held release without the plausibility checks')
    .action((sourceId: string) =>
      runCommand(context => runAcceptCommand(context, sourceId)),
    );
  program
    .command('record <directory>')
    .description("save the publishers' current files for RECORDINGS_DIR")
    .action((directory: string) =>
      runRecordCommand(
        services.createPublishers(loadConfig()),
        directory,
        services.clock(),
      ),
    );
  program.parseAsync().catch(exitWithError);
};
