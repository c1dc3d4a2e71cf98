// `expo` is imported first because it installs the TextDecoder and URL globals that Hermes lacks.
import { registerRootComponent } from 'expo';
import { App } from '@covey/mobile/shell';
import { AppState } from 'react-native';
import { deleteImagePickerCopies } from './adapters/imageService';
import { createDeviceServices } from './createDeviceServices';
import { refreshTimeZone } from './refreshTimeZone';

const services = createDeviceServices();

// Listeners run in order, and the app's own read the local date.
AppState.addEventListener('change', refreshTimeZone);

function PhoneApp(): React.JSX.Element {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);

// A copy remains if Android ended the previous process while the camera was open.
void deleteImagePickerCopies();
