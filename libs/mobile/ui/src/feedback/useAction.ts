import { ValidationError } from '@covey/domain';
import { useRecordStore } from '@covey/mobile/core';
import { runUndoableWithReconciliation, type RecordStore } from '@covey/storage';
import { useRef, useState } from 'react';
import { useShowSnackbar } from './SnackbarProvider';

const WRITE_FAILURE_MESSAGE =
  'Couldn’t save. Check that your phone has free space, then try again.';
const ACTION_FAILURE_MESSAGE = 'That didn’t work. Please try again.';

/** Returns the text to show for `error`. Only a `ValidationError` has a message written for users. */
export function getErrorMessage(error: unknown, fallbackMessage = WRITE_FAILURE_MESSAGE): string {
  return error instanceof ValidationError ? error.message : fallbackMessage;
}

export type CommandRunner = (
  command: (store: RecordStore) => unknown,
  options?: { undoMessage: string },
) => boolean;

/**
 * Returns a function that runs a synchronous command and says whether it succeeded. A failure shows
 * in a snackbar. With `undoMessage`, success shows that message with Undo.
 */
export function useCommand(): CommandRunner {
  const store = useRecordStore();
  const showSnackbar = useShowSnackbar();

  const tryWrite = (write: () => unknown): boolean => {
    try {
      write();
      return true;
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error), isError: true });
      return false;
    }
  };

  return (command, options) =>
    tryWrite(() => {
      const undoCommand = runUndoableWithReconciliation(store, () => void command(store));
      if (options === undefined) return;
      const action = { label: 'Undo', onPress: () => tryWrite(undoCommand) };
      showSnackbar({ message: options.undoMessage, action });
    });
}

/** Wraps asynchronous work: it runs once at a time, and a failure shows in a snackbar. */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage = ACTION_FAILURE_MESSAGE,
): [startAction: (...actionArguments: Arguments) => void, isRunning: boolean] {
  const showSnackbar = useShowSnackbar();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const markRunning = (value: boolean): void => {
    isRunningRef.current = value;
    setIsRunning(value);
  };
  const startAction = (...actionArguments: Arguments): void => {
    if (isRunningRef.current) return;
    markRunning(true);
    void action(...actionArguments)
      .catch((error: unknown) =>
        showSnackbar({ message: getErrorMessage(error, failureMessage), isError: true }),
      )
      .finally(() => markRunning(false));
  };
  return [startAction, isRunning];
}
