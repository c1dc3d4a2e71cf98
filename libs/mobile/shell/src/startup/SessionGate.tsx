import {
  AppSessionContext,
  useDeviceServices,
  useDeviceSettingsStore,
  type AppSession,
} from '@covey/mobile/core';
import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';
import { LaunchScreen } from './LaunchScreen';
import { openSession, UnreadableKeyError, type OpenedSession } from './openSession';
import { RecoveryScreen } from './RecoveryScreen';

type StartupState =
  | { status: 'opening' }
  | { status: 'deleting'; session?: OpenedSession }
  | { status: 'failed'; isKeyUnreadable: boolean }
  | { status: 'open'; session: AppSession };

/** Renders `children` once the database is open, and the way to recover if it cannot be opened. */
export function SessionGate({ children }: PropsWithChildren): React.JSX.Element {
  const services = useDeviceServices();
  const { DatabaseProvider } = services.components;
  const settings = useDeviceSettingsStore();
  const [state, setState] = useState<StartupState>({ status: 'opening' });

  // Runs in an effect, so every user of the old database has unmounted before it closes.
  const startSession = useEffectEvent(async (): Promise<AppSession> => {
    if (state.status === 'deleting') {
      state.session?.store.database.close();
      await services.deleteDatabase();
    }
    const session = await openSession(services, settings);
    return { ...session, deleteAllData: () => setState({ status: 'deleting', session }) };
  });

  useEffect(() => {
    if (state.status !== 'opening' && state.status !== 'deleting') return;
    startSession().then(
      (session) => setState({ status: 'open', session }),
      (error: unknown) =>
        setState({ status: 'failed', isKeyUnreadable: error instanceof UnreadableKeyError }),
    );
  }, [state.status]);

  switch (state.status) {
    case 'opening':
    case 'deleting':
      return <LaunchScreen />;
    case 'failed':
      return (
        <RecoveryScreen
          isKeyUnreadable={state.isKeyUnreadable}
          onRetry={() => setState({ status: 'opening' })}
          onDeleteAllData={() => setState({ status: 'deleting' })}
        />
      );
    case 'open':
      return (
        <DatabaseProvider database={state.session.store.database}>
          <AppSessionContext value={state.session}>{children}</AppSessionContext>
        </DatabaseProvider>
      );
  }
}
