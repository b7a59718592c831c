import { messageOf } from '../../support/messageOf';
import type { Storage } from '../../ports/storage';
import { createDatabaseStorage } from '../database/createDatabaseStorage';
import type { FileFacts } from '../database/judgeFile';
import NativeDatabaseCheck from './specs/NativeDatabaseCheck';

const DB_NAME = 'servo-terminal';

async function inspect(): Promise<FileFacts> {
  try {
    const facts = await NativeDatabaseCheck.inspect(DB_NAME);
    return facts ? { kind: 'readable', ...facts } : { kind: 'absent' };
  } catch (error) {
    return { kind: 'unreadable', message: messageOf(error) };
  }
}

export const createAndroidStorage = (): Storage =>
  createDatabaseStorage({
    dbName: DB_NAME,
    inspect,
    keepCopy: () => NativeDatabaseCheck.keepCopy(DB_NAME),
    dropCopy: () => NativeDatabaseCheck.dropCopy(DB_NAME),
  });
