import { Platform } from 'react-native';

export const NO_DEVICE_HINT = Platform.select({
  android:
    'Plug a board in with an OTG cable. If nothing happens, switch OTG on in phone settings.',
  default: 'Plug a board into this computer.',
});
