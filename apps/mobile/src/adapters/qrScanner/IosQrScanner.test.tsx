import '@covey/test/native/mockNativeLibraries';
import { cameraModule } from '@covey/test/native/cameraModule';
import { render, screen } from '@testing-library/react-native';
import { IosQrScanner } from './IosQrScanner';

function getCameraProps() {
  return screen.UNSAFE_getByType(cameraModule.Camera).props;
}

it('reports only the objects that have a text value', () => {
  const onScan = jest.fn();
  render(<IosQrScanner onScan={onScan} onError={jest.fn()} />);

  getCameraProps().outputs[0].onObjectsScanned([
    { type: 'face' },
    { type: 'qr', value: undefined },
    { type: 'qr', value: 'pairing code' },
  ]);

  expect(onScan.mock.calls).toEqual([['pairing code']]);
});

it('reports a camera error', () => {
  const onError = jest.fn();
  render(<IosQrScanner onScan={jest.fn()} onError={onError} />);

  getCameraProps().onError(new Error('No back camera'));

  expect(onError).toHaveBeenCalledTimes(1);
});
