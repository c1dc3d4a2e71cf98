import { createRequiredContext } from '@covey/mobile/core';

/** Lets a child of `FormScreen`, such as a Delete row, leave without the discard question. */
export const [LeaveFormContext, useLeaveForm] =
  createRequiredContext<(navigateAway?: () => void) => void>('LeaveFormContext');
