import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../../ports';

/** Android passes at most 1 MB between processes, and the library hides the failure. */
const MAX_CLIP_LENGTH = 250_000;

export const androidClipboard: Clipboard = {
  async copy(text) {
    if (text.length > MAX_CLIP_LENGTH) {
      throw new Error("That is too much for Android's clipboard. Filter the log, or record it.");
    }
    SystemClipboard.setString(text);
  },
};
