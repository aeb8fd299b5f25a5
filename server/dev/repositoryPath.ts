import { resolve } from 'node:path';

/** Resolves `path` against the repository root, whatever the working directory. */
export const resolveRepositoryPath = (path: string): string =>
  resolve(import.meta.dirname, '../..', path);
