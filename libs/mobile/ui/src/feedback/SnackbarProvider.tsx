import { createRequiredContext } from '@covey/mobile/core';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 8000;

export interface SnackbarContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export const SnackbarContentContext = createContext<SnackbarContent | null>(null);

const [ShowSnackbarContext, useShowSnackbar] =
  createRequiredContext<(content: SnackbarContent | null) => void>('ShowSnackbarContext');

export { useShowSnackbar };

/** Holds the one snackbar, so that it outlives the screen that showed it. */
export function SnackbarProvider({ children }: PropsWithChildren): React.JSX.Element {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (content === null) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ShowSnackbarContext value={setContent}>
      <SnackbarContentContext value={content}>{children}</SnackbarContentContext>
    </ShowSnackbarContext>
  );
}
