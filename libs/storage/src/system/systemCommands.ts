import {
  memberTermSchema,
  parseInput,
  SYSTEM_ID,
  systemInputSchema,
  type MemberTerm,
  type SystemFeature,
  type SystemInput,
} from '@covey/domain';
import type { RecordStore } from '../records';
import { getSystem } from './systemQueries';

export function renameSystem(store: RecordStore, input: SystemInput): void {
  store.updateRecord('System', SYSTEM_ID, parseInput(systemInputSchema, input));
}

export function setFeatureEnabled(
  store: RecordStore,
  feature: SystemFeature,
  isEnabled: boolean,
): void {
  const otherFeatures = getSystem(store).enabledFeatures.filter((name) => name !== feature);
  const enabledFeatures = isEnabled ? [...otherFeatures, feature] : otherFeatures;
  store.updateRecord('System', SYSTEM_ID, { enabledFeatures });
}

/** Sets the system's word for members. Null restores the default. */
export function setMemberTerm(store: RecordStore, term: MemberTerm | null): void {
  const memberTerm = parseInput(memberTermSchema.nullable(), term);
  store.updateRecord('System', SYSTEM_ID, { memberTerm });
}
