import type { ScreenDefinitions } from '@covey/mobile/core';
import { FrontScreen } from './FrontScreen';
import { CofrontPairsScreen } from './patterns/CofrontPairsScreen';
import { FrontHoursScreen } from './patterns/FrontHoursScreen';
import { FrontSessionDetailScreen } from './session/FrontSessionDetailScreen';
import { FrontSessionFormScreen } from './session/FrontSessionFormScreen';
import { MemberFrontHistoryScreen } from './timeline/MemberFrontHistoryScreen';

export const frontScreens = {
  Front: { component: FrontScreen, presentation: 'tab', backLabel: 'Front' },
  FrontSessionDetail: { component: FrontSessionDetailScreen, presentation: 'tab' },
  FrontSessionForm: { component: FrontSessionFormScreen, presentation: 'modal' },
  FrontHours: { component: FrontHoursScreen, presentation: 'tab' },
  CofrontPairs: { component: CofrontPairsScreen, presentation: 'tab' },
  MemberFrontHistory: { component: MemberFrontHistoryScreen, presentation: 'tab' },
} satisfies ScreenDefinitions;
