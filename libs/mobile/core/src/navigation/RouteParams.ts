import type { BackupRouteParams } from './routes/backupRoutes';
import type { ChatRouteParams } from './routes/chatRoutes';
import type { FrontRouteParams } from './routes/frontRoutes';
import type { HabitRouteParams } from './routes/habitRoutes';
import type { ImportRouteParams } from './routes/importRoutes';
import type { MemberRouteParams } from './routes/memberRoutes';
import type { NoteRouteParams } from './routes/noteRoutes';
import type { PollRouteParams } from './routes/pollRoutes';
import type { RecoveryRouteParams } from './routes/recoveryRoutes';
import type { SettingsRouteParams } from './routes/settingsRoutes';
import type { ShellRouteParams } from './routes/shellRoutes';
import type { SleepRouteParams } from './routes/sleepRoutes';
import type { SyncRouteParams } from './routes/syncRoutes';

type AllRouteParams = BackupRouteParams &
  ChatRouteParams &
  FrontRouteParams &
  HabitRouteParams &
  ImportRouteParams &
  MemberRouteParams &
  NoteRouteParams &
  PollRouteParams &
  RecoveryRouteParams &
  SettingsRouteParams &
  ShellRouteParams &
  SleepRouteParams &
  SyncRouteParams;

/** The parameters of every route, by route name. Features reach each other only through these. */
export type RouteParams = { [Name in keyof AllRouteParams]: AllRouteParams[Name] };

export type RouteName = keyof RouteParams;
