import { compareStrings, MAX_GROUP_LEVEL_COUNT, MAX_NAME_LENGTH } from '@covey/domain';
import { iterateBatches } from '../parsing/collections';
import type { WarningCounter } from '../report/WarningCounter';
import type { SourceGroup } from '../source/SourceData';
import { fitName } from './fitText';
import type { ImportRecord } from './ImportRecord';
import { normalizeColor } from './normalizeColor';
import type { NormalizerContext } from './NormalizerContext';
import { resolveMemberships } from './resolveMemberships';
import { truncateText } from './splitText';

/** After an edit each membership has its own clock, and the group must still fit a sync payload. */
const MAX_GROUP_MEMBER_COUNT = 2000;

/** Returns the ancestors of `id`, nearest first. In a cycle they include `id` itself. */
function listAncestorIds(id: string, parentIds: Map<string, string>): string[] {
  const ancestorIds = new Set<string>();
  let ancestorId = parentIds.get(id);
  while (ancestorId !== undefined && !ancestorIds.has(ancestorId)) {
    ancestorIds.add(ancestorId);
    ancestorId = parentIds.get(ancestorId);
  }
  return [...ancestorIds];
}

/** Returns each group's parent in a tree that has no orphan, no cycle and no fourth level. */
function repairParentIds(groups: SourceGroup[], warnings: WarningCounter): Map<string, string> {
  // The sort makes the repairs independent of the order of the rows.
  const ids = new Set(groups.map(({ id }) => id).sort(compareStrings));
  const parentIds = new Map<string, string>();
  for (const { id, parentId } of groups) {
    if (!parentId) continue;
    if (ids.has(parentId)) parentIds.set(id, parentId);
    else warnings.addWarning('orphanGroup');
  }
  for (const id of ids) {
    if (!listAncestorIds(id, parentIds).includes(id)) continue;
    parentIds.delete(id);
    warnings.addWarning('groupCycle');
  }
  for (const id of ids) {
    const deepestParentId = listAncestorIds(id, parentIds).reverse()[MAX_GROUP_LEVEL_COUNT - 2];
    if (deepestParentId === undefined || deepestParentId === parentIds.get(id)) continue;
    parentIds.set(id, deepestParentId);
    warnings.addWarning('deepGroup');
  }
  return parentIds;
}

export function* normalizeGroups(context: NormalizerContext): Generator<ImportRecord> {
  const groups = context.dropDuplicates(context.data.groups);
  const parentIds = repairParentIds(groups, context.warnings);
  context.warnings.addWarning('unsupportedData', groups.filter(({ emoji }) => emoji).length);

  for (const [index, group] of groups.entries()) {
    const name = fitName(context, group.name, {
      maxLength: MAX_NAME_LENGTH,
      label: 'Group name',
      rowId: group.id,
    });
    const color = normalizeColor(group.color, index, context.warnings);
    const parentSourceId = parentIds.get(group.id);
    const parentId =
      parentSourceId === undefined ? null : context.getRecordId('Group', parentSourceId);
    const [firstPart = [], ...otherParts] = iterateBatches(
      resolveMemberships(context, group.memberIds),
      MAX_GROUP_MEMBER_COUNT,
    );
    if (otherParts.length > 0) context.warnings.addWarning('largeGroup');

    for (const [partIndex, memberIds] of [firstPart, ...otherParts].entries()) {
      const suffix = partIndex === 0 ? '' : ` (${partIndex + 1})`;
      yield {
        type: 'Group',
        id: context.getRecordId('Group', group.id + suffix),
        time: group.time,
        fields: {
          name: truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix,
          color,
          parentId,
          memberIds,
        },
      };
    }
  }
}
