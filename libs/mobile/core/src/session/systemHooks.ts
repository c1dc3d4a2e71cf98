import { getMemberTermForms, type MemberTermForms, type SystemFeature } from '@covey/domain';
import { getSystem } from '@covey/storage';
import { useLiveQuery } from './useLiveQuery';

/** Returns the system's own word for members. Text that users see never hard-codes "member". */
export function useMemberTerm(): MemberTermForms {
  return getMemberTermForms(useLiveQuery(getSystem).memberTerm);
}

export function useIsFeatureEnabled(feature: SystemFeature): boolean {
  return useLiveQuery(getSystem).enabledFeatures.includes(feature);
}
