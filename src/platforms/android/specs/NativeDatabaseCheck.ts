import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type DatabaseFacts = { version: number; integrity: string; tables: string[] };

export interface Spec extends TurboModule {
  /** Reads WatermelonDB's file without changing it. Null when absent; rejects when unreadable. */
  inspect(dbName: string): Promise<DatabaseFacts | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDatabaseCheck');
