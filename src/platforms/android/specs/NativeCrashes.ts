import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** From now on, an exception that nothing in Kotlin or Java catches waits this long for `letGo`. */
  watch(graceMs: number): void;
  /** Returning a value keeps it off the thread that all modules share, which may be the one waiting. */
  letGo(): boolean;
  readonly onCrash: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCrashes');
