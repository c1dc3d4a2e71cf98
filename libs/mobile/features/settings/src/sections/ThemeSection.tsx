import { useDeviceSetting } from '@covey/mobile/core';
import { Section, SegmentedControl } from '@covey/mobile/ui';

const THEME_OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSection(): React.JSX.Element {
  const [themeMode, setThemeMode] = useDeviceSetting('themeMode');

  return (
    <Section title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={themeMode}
        onChange={setThemeMode}
      />
    </Section>
  );
}
