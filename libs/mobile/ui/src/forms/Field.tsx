import type { ReactNode } from 'react';
import { useAnnouncement } from '../device/useAnnouncement';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  children: ReactNode;
}

/** A label above any control, with its hint or error underneath. */
export function Field({ label, hint, error, children }: FieldProps): React.JSX.Element {
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <Stack gap="sm">
      <Text variant="bodySmall" weight="semibold">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="textSecondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
