import type { Database } from '@covey/storage';
import { RealmProvider } from '@realm/react';
import type { PropsWithChildren } from 'react';
import { RealmEngine } from './RealmEngine';

export function RealmDatabaseProvider({
  database: { engine },
  children,
}: PropsWithChildren<{ database: Database }>): React.JSX.Element {
  if (!(engine instanceof RealmEngine)) {
    throw new TypeError(
      `database.engine must be a RealmEngine, received ${engine.constructor.name}`,
    );
  }
  return <RealmProvider realm={engine.realm}>{children}</RealmProvider>;
}
