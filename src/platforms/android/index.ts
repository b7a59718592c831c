import Clipboard from '@react-native-clipboard/clipboard';
import type { Ports } from '../../ports';
import type { ScreenPorts } from '../../ports/screen';
import { withVirtualBoard } from '../virtual';
import { createAndroidBackground } from './background';
import { createAndroidClock } from './clock';
import { createAndroidControllers } from './controllers';
import { androidFiles, androidRecordings } from './files';
import { createAndroidKeepAwake } from './keepAwake';
import { createAndroidUdp } from './network/createAndroidUdp';
import { watchRoute } from './network/watchRoute';
import { createAndroidSerial } from './serial/createAndroidSerial';
import { createAndroidStorage } from './storage';

/** Call it once for a process: the native modules have one alarm and one service. */
export function createAndroidPorts(): Ports {
  const clock = createAndroidClock();
  const background = createAndroidBackground(clock);
  const route = watchRoute(clock, background.isServing);
  return {
    ...withVirtualBoard(createAndroidSerial(clock), clock, { pluggedIn: false }),
    background,
    clock,
    networkInfo: { getAddress: async () => (await route.read()).address, onChange: route.onChange },
    recordings: androidRecordings,
    storage: createAndroidStorage(),
    udp: createAndroidUdp(route),
  };
}

export const createAndroidScreenPorts = (): ScreenPorts => ({
  clipboard: { copy: async (text) => Clipboard.setString(text) },
  controllers: createAndroidControllers(),
  files: androidFiles,
  keepAwake: createAndroidKeepAwake(),
});
