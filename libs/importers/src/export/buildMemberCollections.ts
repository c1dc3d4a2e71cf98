import { deriveId, SYSTEM_ID, type Member } from '@covey/domain';
import type { RecordReader } from '@covey/storage';

function convertMember(member: Member): object {
  return {
    id: member.id,
    system_id: SYSTEM_ID,
    name: member.name,
    pronouns: member.pronouns,
    description: member.description,
    color: member.color,
    avatar_asset_id: member.avatarPath,
    archived: member.archived,
    is_custom_front: member.isCustomFront,
    created_at: member.createdAt,
    extensions: { covey: { emoji: member.emoji, summary_read_at: member.summaryReadAt } },
  };
}

function buildGroupCollections(reader: RecordReader, members: Member[]): object {
  const groups = reader.findRecords('Group');
  const liveIds = new Set([...members, ...groups].map(({ id }) => id));
  return {
    groups: groups.map((group) => ({
      id: group.id,
      system_id: SYSTEM_ID,
      name: group.name,
      color: group.color,
      parent_group_id:
        group.parentId !== null && liveIds.has(group.parentId) ? group.parentId : null,
      created_at: group.createdAt,
    })),
    group_memberships: groups.flatMap((group) =>
      group.memberIds
        .filter((memberId) => liveIds.has(memberId))
        .map((memberId) => ({
          id: deriveId(group.id, memberId),
          group_id: group.id,
          member_id: memberId,
        })),
    ),
  };
}

function buildRoleCollections(members: Member[]): object {
  return {
    taxonomy_terms: [...new Set(members.flatMap(({ roles }) => roles))].map((role) => ({
      id: deriveId('role', role),
      system_id: SYSTEM_ID,
      kind: 'role',
      name: role,
    })),
    taxonomy_assignments: members.flatMap((member) =>
      member.roles.map((role) => ({
        id: deriveId(member.id, role),
        term_id: deriveId('role', role),
        subject_type: 'member',
        subject_id: member.id,
      })),
    ),
  };
}

function buildFieldCollections(reader: RecordReader, members: Member[]): object {
  const fields = reader.findRecords('CustomFieldDef', { orderBy: { order: 'asc' } });
  const liveFieldIds = new Set(fields.map(({ id }) => id));
  return {
    custom_fields: fields.map((field) => ({
      id: field.id,
      system_id: SYSTEM_ID,
      name: field.label,
      field_type: field.type === 'toggle' ? 'boolean' : field.type,
      sort_order: field.order,
    })),
    custom_field_values: members.flatMap((member) =>
      member.customFields
        .filter(({ fieldId }) => liveFieldIds.has(fieldId))
        .map(({ fieldId, value }) => ({
          id: deriveId(member.id, fieldId),
          field_id: fieldId,
          subject_type: 'member',
          subject_id: member.id,
          value,
        })),
    ),
  };
}

export function buildMemberCollections(reader: RecordReader): object {
  const members = reader.findRecords('Member');
  return {
    members: members.map(convertMember),
    ...buildGroupCollections(reader, members),
    ...buildRoleCollections(members),
    ...buildFieldCollections(reader, members),
  };
}
