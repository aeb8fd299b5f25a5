import { afterAll, onTestFinished, TestRunner } from 'vitest';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../dev/temporaryDatabase';

const fileScopedDatabases: TemporaryDatabase[] = [];

afterAll(async () => {
  for (const database of fileScopedDatabases) {
    await database.destroy();
  }
});

/**
 * A fresh migrated schema. It is dropped when the calling test ends or, if
 * created outside a test, when the file ends.
 */
export const createTestDatabase = async () => {
  const database = await createTemporaryDatabase();
  if (TestRunner.getCurrentTest()) {
    onTestFinished(database.destroy);
  } else {
    fileScopedDatabases.push(database);
  }
  const { db, url, schema } = database;
  return { db, url, schema };
};
