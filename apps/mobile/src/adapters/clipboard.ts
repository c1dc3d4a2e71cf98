import type { Clipboard } from '@covey/mobile/core';
import NativeClipboard from '@react-native-clipboard/clipboard';

export const clipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: (text) => NativeClipboard.setString(text),
};
