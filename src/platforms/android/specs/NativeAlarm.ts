import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  nowMs(): number;
  /** Replaces the pending alarm. Returning a value keeps it off the thread that saves use. */
  arm(delayMs: number): boolean;
  readonly onRing: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAlarm');
