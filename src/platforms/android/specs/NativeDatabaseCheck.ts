import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type DatabaseFacts = { version: number; integrity: string; tables: string[] };

export interface Spec extends TurboModule {
  /** Reads WatermelonDB's file without changing it. Null when absent; rejects when unreadable. */
  inspect(dbName: string): Promise<DatabaseFacts | null>;
  /** Copies the file, with its write-ahead log, to `<name>.db.format-1`. */
  keepCopy(dbName: string): Promise<void>;
  dropCopy(dbName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDatabaseCheck');
