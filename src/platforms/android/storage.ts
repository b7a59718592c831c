import type { Storage } from '../../ports/storage';
import { createDatabaseStorage } from '../database/createDatabaseStorage';
import NativeDatabaseCheck from './specs/NativeDatabaseCheck';

const DB_NAME = 'servo-terminal';

export const createAndroidStorage = (): Storage =>
  createDatabaseStorage({
    dbName: DB_NAME,
    inspect: () => NativeDatabaseCheck.inspect(DB_NAME),
    keepCopy: () => NativeDatabaseCheck.keepCopy(DB_NAME),
    dropCopy: () => NativeDatabaseCheck.dropCopy(DB_NAME),
  });
