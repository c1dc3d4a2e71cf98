import { DeleteAllDataScreen } from '@covey/mobile/features/settings';
import { useRelayDataDeletion } from '@covey/mobile/features/sync';

export function DeleteAllDataRoute(): React.JSX.Element {
  return <DeleteAllDataScreen {...useRelayDataDeletion()} />;
}
