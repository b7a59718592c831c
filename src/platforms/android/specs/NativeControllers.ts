import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type KeyChange = {
  deviceId: number;
  /** Android's name, such as KEYCODE_BUTTON_A. */
  key: string;
  isDown: boolean;
  isGamepad: boolean;
  /** The axes that its device has. */
  axisNames: string[];
};

export type AxesChange = {
  deviceId: number;
  /** All that the device has, by Android's names, such as AXIS_HAT_X. */
  axes: { name: string; value: number }[];
};

export interface Spec extends TurboModule {
  /** From now on, these keys come here and reach no view. */
  take(gamepadKeys: string[], keyboardKeys: string[]): void;
  readonly onKey: CodegenTypes.EventEmitter<KeyChange>;
  readonly onAxes: CodegenTypes.EventEmitter<AxesChange>;
  readonly onRemoved: CodegenTypes.EventEmitter<{ deviceId: number }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeControllers');
