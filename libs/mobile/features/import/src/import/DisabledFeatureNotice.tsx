import { SYSTEM_FEATURES } from '@covey/domain';
import type { ImportReport } from '@covey/importers';
import { formatList, useLiveQuery } from '@covey/mobile/core';
import { Notice } from '@covey/mobile/ui';
import { getSystem } from '@covey/storage';

const RECORD_TYPES_BY_FEATURE = { habits: 'Habit', sleep: 'SleepLog', polls: 'Poll' } as const;

export function DisabledFeatureNotice({
  addedCounts,
}: Pick<ImportReport, 'addedCounts'>): React.JSX.Element | null {
  const { enabledFeatures } = useLiveQuery(getSystem);
  const disabledFeatures = SYSTEM_FEATURES.filter(
    (feature) =>
      RECORD_TYPES_BY_FEATURE[feature] in addedCounts && !enabledFeatures.includes(feature),
  );

  if (disabledFeatures.length === 0) return null;
  return (
    <Notice message={`To see all of this, turn on ${formatList(disabledFeatures)} in Settings.`} />
  );
}
