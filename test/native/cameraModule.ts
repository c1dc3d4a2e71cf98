import { useImperativeHandle, type Ref } from 'react';
import { Platform } from 'react-native';
import { createAsyncMock } from './createAsyncMock';

export const takeSnapshot = createAsyncMock((): object => {
  throw new Error("Cannot take snapshot - PreviewView isn't ready yet!");
});

function Camera({ ref }: { ref?: Ref<object> }): null {
  useImperativeHandle(ref, () => ({ takeSnapshot }));
  return null;
}

export const cameraModule = {
  Camera,
  isScannedCode: (object: object) => 'value' in object,
  /** The output is the options object, so that a test can call its `onObjectsScanned`. */
  useObjectOutput(options: object): object {
    if (Platform.OS === 'android')
      throw new Error('CameraObjectOutput is not available on Android');
    return options;
  },
};
