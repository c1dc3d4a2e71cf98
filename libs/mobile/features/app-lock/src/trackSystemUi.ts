import type { DeviceServices } from '@covey/mobile/core';

export interface SystemUiTracker {
  services: DeviceServices;
  isSystemUiOpen: () => boolean;
}

/** Wraps each call of `services` that shows system UI, so that no feature has to report its own. */
export function trackSystemUi(services: DeviceServices): SystemUiTracker {
  const { biometrics, documentPicker, images, permissions, sharing } = services;
  let pendingCallCount = 0;

  function trackCall<Result>(call: Promise<Result>): Promise<Result> {
    pendingCallCount += 1;
    return call.finally(() => {
      pendingCallCount -= 1;
    });
  }

  return {
    isSystemUiOpen: () => pendingCallCount > 0,
    services: {
      ...services,
      biometrics: { authenticateUser: (prompt) => trackCall(biometrics.authenticateUser(prompt)) },
      documentPicker: { pickDocument: () => trackCall(documentPicker.pickDocument()) },
      images: {
        pickImage: (source) => trackCall(images.pickImage(source)),
        reencodeImage: (path, maxDimension) => images.reencodeImage(path, maxDimension),
      },
      permissions: {
        getStatus: (name) => permissions.getStatus(name),
        openSystemSettings: () => permissions.openSystemSettings(),
        requestPermission: (name) => trackCall(permissions.requestPermission(name)),
      },
      sharing: { shareFile: (path, mimeType) => trackCall(sharing.shareFile(path, mimeType)) },
    },
  };
}
