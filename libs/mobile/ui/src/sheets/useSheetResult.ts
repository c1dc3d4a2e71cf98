import type { ReactElement } from 'react';
import { useOpenSheet } from './sheetContexts';

type SheetResultRequester = <Result>(
  renderSheet: (setResult: (result: Result) => void) => ReactElement,
) => Promise<Result | null>;

/** Returns a function that shows a sheet and resolves to its result, or to null if it is dismissed. */
export function useSheetResult(): SheetResultRequester {
  const openSheet = useOpenSheet();

  return async <Result>(
    renderSheet: (setResult: (result: Result) => void) => ReactElement,
  ): Promise<Result | null> => {
    let sheetResult: Result | null = null;
    await openSheet(
      renderSheet((result) => {
        sheetResult = result;
      }),
    );
    return sheetResult;
  };
}
