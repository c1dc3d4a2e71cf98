import { SAMPLE_DESCRIPTIONS } from '../../sample-data/saveSample';
import { DEVICE_NAME, getControls, setControls } from '../previewControls';

const SWITCHES = [
  { control: 'isOffline', label: 'Offline' },
  { control: 'arePermissionsDenied', label: 'Permissions denied' },
  { control: 'isDatabaseKeyUnreadable', label: 'Database key unreadable' },
  { control: 'areSyncKeysUnreadable', label: 'Sync keys unreadable' },
  { control: 'areWritesFailing', label: 'Writes fail' },
] as const;

export function ControlPanel(): React.JSX.Element {
  const controls = getControls();
  const otherDeviceName = DEVICE_NAME === 'Phone' ? 'Tablet' : 'Phone';

  return (
    <aside>
      <h1>Covey preview</h1>
      <h2>Device: {DEVICE_NAME}</h2>
      <a href={location.href}>Restart the app</a>
      <a href={`?device=${otherDeviceName}`} target="_blank">
        Open a second device
      </a>

      <h2>Replace its data</h2>
      {Object.entries(SAMPLE_DESCRIPTIONS).map(([sample, description]) => (
        <a
          key={sample}
          href={`?${new URLSearchParams({ device: DEVICE_NAME, sample }).toString()}`}
        >
          {description}
        </a>
      ))}

      <h2>Simulate</h2>
      {SWITCHES.map(({ control, label }) => (
        <label key={control}>
          <input
            type="checkbox"
            defaultChecked={controls[control]}
            onChange={({ target }) => setControls({ [control]: target.checked })}
          />{' '}
          {label}
        </label>
      ))}
      <label>
        <input
          type="checkbox"
          defaultChecked={controls.authenticationResult !== 'succeeded'}
          onChange={({ target }) =>
            setControls({ authenticationResult: target.checked ? 'failed' : 'succeeded' })
          }
        />{' '}
        Authentication fails
      </label>
    </aside>
  );
}
