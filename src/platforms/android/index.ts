import Clipboard from '@react-native-clipboard/clipboard';
import type { Ports } from '../../ports';
import type { ScreenPorts } from '../../ports/screen';
import { withVirtualBoard } from '../virtual';
import { createAndroidBackground } from './background';
import { createAndroidClock } from './clock';
import { createAndroidControllers } from './controllers';
import { androidFiles, androidRecordings } from './files';
import { createAndroidKeepAwake } from './keepAwake';
import { createAndroidSharing } from './network/createAndroidSharing';
import { createAndroidUdp } from './network/createAndroidUdp';
import { watchRoute } from './network/watchRoute';
import { createAndroidSerial } from './serial/createAndroidSerial';
import NativeSharing from './specs/NativeSharing';
import { createAndroidSound } from './sound';
import { createAndroidStorage } from './storage';

/** Call it once for a process: the native modules have one alarm and one service. */
export function createAndroidPorts(): Ports {
  const clock = createAndroidClock();
  const background = createAndroidBackground(clock);
  const route = watchRoute(clock, background.isServing);
  const udp = createAndroidUdp(route);
  return {
    ...withVirtualBoard(createAndroidSerial(clock), clock, { pluggedIn: false }),
    background,
    beacon: udp,
    clock,
    networkInfo: { getAddress: async () => (await route.read()).address, onChange: route.onChange },
    recordings: androidRecordings,
    sharing: createAndroidSharing(NativeSharing),
    sound: createAndroidSound(clock),
    storage: createAndroidStorage(),
    udp,
  };
}

export const createAndroidScreenPorts = (): ScreenPorts => ({
  clipboard: { copy: async (text) => Clipboard.setString(text) },
  controllers: createAndroidControllers(),
  files: androidFiles,
  keepAwake: createAndroidKeepAwake(),
});
