import type { ScreenDefinitions } from '@covey/mobile/core';
import { DeletedRecordsScreen } from './DeletedRecordsScreen';

export const deletedRecordScreens = {
  DeletedRecords: {
    component: DeletedRecordsScreen,
    presentation: 'tab',
    backLabel: 'Recently deleted',
  },
} satisfies ScreenDefinitions;
