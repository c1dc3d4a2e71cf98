import type { PollInput } from '@covey/domain';
import { useNow, useRecordStore } from '@covey/mobile/core';
import { Chip, DateTimeField, Row, Stack } from '@covey/mobile/ui';
import { add as addDuration } from 'date-fns/add';
import { useController, type Control } from 'react-hook-form';

const EXPIRY_PRESETS = [
  { label: 'In 1 hour', duration: { hours: 1 } },
  { label: 'In 1 day', duration: { days: 1 } },
  { label: 'In 1 week', duration: { weeks: 1 } },
];

export function ExpiryField({ control }: { control: Control<PollInput> }): React.JSX.Element {
  const now = useNow();
  const { getNow } = useRecordStore();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'expiresAt' });

  return (
    <Stack gap="sm">
      <DateTimeField
        label="Closing time"
        placeholder="When we close it"
        value={value}
        error={fieldState.error?.message}
        suggestedValue={addDuration(now, { hours: 1 })}
        minimumDate={now}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      <Row gap="sm" isWrapping>
        {EXPIRY_PRESETS.map(({ label, duration }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => onChange(addDuration(getNow(), duration).toISOString())}
          />
        ))}
      </Row>
    </Stack>
  );
}
