import type { Sharing } from '@covey/mobile/core';
import Share from 'react-native-share';
import { convertPathToUri } from './filePaths';

export const sharing: Sharing = {
  async shareFile(path, mimeType) {
    const { success } = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
