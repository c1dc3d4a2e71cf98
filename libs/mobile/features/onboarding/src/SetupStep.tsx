import { Notice, Screen, ScrollContent, Stack, Text } from '@covey/mobile/ui';
import type { ReactNode } from 'react';

interface SetupStepProps {
  title: string;
  message: string;
  errorMessage?: string | null;
  footer?: ReactNode;
  children: ReactNode;
}

export function SetupStep({
  title,
  message,
  errorMessage = null,
  footer,
  children,
}: SetupStepProps): React.JSX.Element {
  return (
    <Screen footer={footer}>
      <ScrollContent gap="xl">
        <Stack gap="sm">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text tone="textSecondary">{message}</Text>
        </Stack>
        {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
        <Stack gap="lg">{children}</Stack>
      </ScrollContent>
    </Screen>
  );
}
