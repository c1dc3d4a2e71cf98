import { createRequiredContext } from '@covey/mobile/core';
import { createContext, use, type ReactElement } from 'react';

export interface SheetState {
  isClosing: boolean;
  /** `afterClose` runs once the sheet is gone. Navigate there, not while the sheet is closing. */
  closeSheet: (afterClose?: () => unknown) => void;
}

/** Shows an element that renders a `Sheet`, and resolves once it is gone. Its props never update. */
export type SheetOpener = (sheet: ReactElement) => Promise<void>;

export const [SheetStateContext, useSheetState] =
  createRequiredContext<SheetState>('SheetStateContext');
export const [OpenSheetContext, useOpenSheet] =
  createRequiredContext<SheetOpener>('OpenSheetContext');

/** Whether a sheet lies above this part of the tree. */
export const IsCoveredContext = createContext(false);

export function useCloseSheet(): SheetState['closeSheet'] {
  return useSheetState().closeSheet;
}

export function useIsInSheet(): boolean {
  return use(SheetStateContext) !== null;
}
