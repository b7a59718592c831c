import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type Ipv4Address = {
  interfaceName: string;
  host: string;
  prefixLength: number;
  /** Null in the list of plain interfaces, the only place where a hotspot shows. */
  network: {
    handle: string;
    isDefault: boolean;
    /** A VPN also claims the transport beneath it. */
    isVpn: boolean;
    isWifiOrEthernet: boolean;
  } | null;
};

export interface Spec extends TurboModule {
  /** Starts `onChange`. Call it once. */
  watch(): Promise<void>;
  /** Those of Android's networks, then those of every interface, so most appear twice. */
  listAddresses(): Promise<Ipv4Address[]>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeNetworks');
