// `expo` is imported first because it installs the TextDecoder and URL globals that Hermes lacks.
import { registerRootComponent } from 'expo';
import { App } from '@covey/mobile/shell';
import { deleteImagePickerCopies } from './adapters/imageService';
import { createDeviceServices } from './createDeviceServices';

const services = createDeviceServices();

function PhoneApp(): React.JSX.Element {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);

// A copy remains if Android ended the previous process while the camera was open.
void deleteImagePickerCopies();
