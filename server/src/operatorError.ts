import { inspect } from 'node:util';

/** A wrong setting or command. `message` is one line that says what to do. */
export class OperatorError extends Error {}

/** Ends an entry point: one line for an `OperatorError`, else the stack. */
export const exitWithError = (error: unknown): never => {
  const text = error instanceof OperatorError ? error.message : inspect(error);
  process.stderr.write(`${text}\n`);
  process.exit(1);
};
