import type { Sharing } from '@covey/mobile/core';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { convertPathToUri } from './filePaths';

export const sharing: Sharing = {
  async shareFile(path, mimeType) {
    const { success } = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    // On Android, `success` is the target app's result code, and most apps never set one.
    return !success && Platform.OS === 'android' ? null : success;
  },
};
