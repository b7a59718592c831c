import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type Notice = {
  title: string;
  text: string;
  offersRemoteOff: boolean;
  keepsCpuAwake: boolean;
  keepsWifiAwake: boolean;
};

export interface Spec extends TurboModule {
  /** Starts `onAction`. Call it once. */
  watch(): Promise<void>;
  /** Starts the foreground service, or updates it. */
  hold(notice: Notice): void;
  release(): void;
  /** `stop` or `remote-off`. */
  readonly onAction: CodegenTypes.EventEmitter<string>;
  /** Android would not start the service, as happens when the app is not on screen. */
  readonly onRefused: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWorkService');
