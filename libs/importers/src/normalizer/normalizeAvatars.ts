import { BLANK_FIELDS, ValidationError } from '@covey/domain';
import { REFUSAL_TEXTS } from '../report/refusalTexts';
import type { ImportRecord } from './ImportRecord';
import { locateAsset } from './locateAsset';
import { getAliasId } from './MemberResolver';
import type { NormalizerContext } from './NormalizerContext';

/** Returns a blank member for each avatar. The stored member takes only the avatar from it. */
export function normalizeAvatars(context: NormalizerContext): ImportRecord[] {
  const { avatars } = context.data;
  if (avatars === undefined) return [];

  const records = avatars.flatMap(({ reference, asset }): ImportRecord[] => {
    const id = context.reader.getRecord('MemberAlias', getAliasId(reference))?.memberId;
    if (id === undefined || context.reader.getRow('Member', id, []) === null) return [];
    return [
      { type: 'Member', id, fields: BLANK_FIELDS.Member, asset: locateAsset(context, asset) },
    ];
  });
  if (records.length === 0) throw new ValidationError(REFUSAL_TEXTS.avatarsWithoutProfiles);
  context.warnings.addWarning('unmatchedAvatar', avatars.length - records.length);
  return records;
}
