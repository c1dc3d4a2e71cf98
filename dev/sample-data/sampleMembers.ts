import { deriveId, getPresetColor, type Member } from '@covey/domain';
import { MINUTES_PER_DAY, type SampleWriter } from './SampleWriter';

const CREATION_MINUTES_AGO = 2000 * MINUTES_PER_DAY;

const MAIN_MEMBERS = {
  Wren: {
    pronouns: 'they/them',
    roles: ['Host'],
    color: '#10b981',
    emoji: '🌿',
    description: 'Out most weekdays. Keeps the plants alive and the calendar honest.',
  },
  Juno: {
    pronouns: 'she/her',
    roles: ['Caretaker'],
    color: '#8b5cf6',
    emoji: '🌙',
    description: 'Evenings and early mornings.\n\n**Ask me about:**\n\n- tea\n- where anything is',
  },
  Atlas: {
    pronouns: 'he/him',
    roles: ['Protector', 'Planner'],
    color: '#0ea5e9',
    emoji: '🧭',
    description:
      'Handles phone calls, forms and anything with a deadline. Likes a plan and a long walk.',
  },
  Bee: {
    pronouns: 'she/they',
    roles: ['Artist'],
    color: '#f59e0b',
    emoji: '🐝',
    description: 'Draws birds. Please don’t tidy the desk.',
  },
  Ember: {
    pronouns: 'xe/xem',
    roles: ['Social'],
    color: '#f43f5e',
    emoji: '🔥',
    description: 'Says yes to plans, then tells everyone else.',
  },
  Cass: {
    pronouns: 'any',
    roles: ['Archivist'],
    color: '#6366f1',
    emoji: null,
    description: 'Writes things down so the rest of us can find them.',
  },
  Fox: { pronouns: 'he/they', roles: ['Cook'], color: '#f97316', emoji: '🦊', description: null },
} satisfies Record<string, Partial<Member>>;

export type MainMemberName = keyof typeof MAIN_MEMBERS;

export const MAIN_MEMBER_NAMES = Object.keys(MAIN_MEMBERS) as MainMemberName[];

const GIVEN_NAMES =
  'Gale Hazel Indigo Iris Kit Lark Linden Mica Moss Nell Noor Olive Onyx Pip Quill Río Rowan Sage Sol Tam Vesper Willow Zoë'.split(
    ' ',
  );
const SECOND_NAMES =
  'Alder Ash Birch Briar Brook Cedar Clay Clover Cove Dale Dawn Dune Elm Fen Fern Finch Flint Frost Glen Heath Holly Isle Ivy Jay Lake Larch Marsh Oak Pine Rain Reed Ridge Rook Rush Shore Sky Slate Snow Stone Swift Teal Thorn Vale Yew'.split(
    ' ',
  );
const PRONOUNS = ['she/her', 'he/him', 'they/them', 'she/they', 'it/its', null];
const ROLES = [['Helper'], ['Gatekeeper'], ['Soother'], ['Musician'], ['Reader'], [], []];
const EMOJIS = ['🌊', '🍄', '⭐', '🪶', '🌻', '🎧', '📚', '🐚', '🍋', '🦉', null, null];

/** The same in every sample, so that tests can refer to a member. */
export function getMainMemberId(name: MainMemberName): string {
  return deriveId('sampleMember', name);
}

export function addMainMember(
  writer: SampleWriter,
  name: MainMemberName,
  values: Partial<Member> = {},
): string {
  const id = getMainMemberId(name);
  writer.addRecord('Member', CREATION_MINUTES_AGO, { id, name, ...MAIN_MEMBERS[name], ...values });
  return id;
}

/** Returns the ids of the new members, those who front most often first. */
export function addMembers(writer: SampleWriter, memberCount: number): string[] {
  const customFields = (
    [
      { label: 'Age', type: 'number', value: 34 },
      { label: 'Here since', type: 'date', value: '2019-03-12' },
      { label: 'Can drive', type: 'toggle', value: true },
    ] as const
  ).map(({ value, ...definition }, order) => {
    const { id } = writer.addRecord('CustomFieldDef', CREATION_MINUTES_AGO, {
      ...definition,
      order,
    });
    return { fieldId: id, value };
  });

  const extraValues: Partial<Record<MainMemberName, Partial<Member>>> = {
    Atlas: { customFields },
    Wren: { summaryReadAt: writer.getTimestamp(120) },
  };
  const memberIds = MAIN_MEMBER_NAMES.map((name) => addMainMember(writer, name, extraValues[name]));
  const otherNames = [
    ...GIVEN_NAMES,
    ...SECOND_NAMES.flatMap((second) => GIVEN_NAMES.map((given) => `${given} ${second}`)),
  ];
  for (const [index, name] of otherNames.slice(0, memberCount - memberIds.length).entries()) {
    const member = writer.addRecord('Member', CREATION_MINUTES_AGO - index - 1, {
      name,
      pronouns: writer.pickItem(PRONOUNS),
      roles: writer.pickItem(ROLES),
      color: getPresetColor(index),
      emoji: writer.pickItem(EMOJIS),
    });
    memberIds.push(member.id);
  }
  return memberIds;
}

export function addGroups(writer: SampleWriter, memberIds: string[], groupCount: number): void {
  const addGroup = (
    name: string,
    color: string,
    groupMemberIds: string[],
    parentId: string | null = null,
  ): string =>
    writer.addRecord('Group', CREATION_MINUTES_AGO, {
      name,
      color,
      parentId,
      memberIds: groupMemberIds,
    }).id;
  const listIds = (...names: MainMemberName[]): string[] => names.map(getMainMemberId);

  const dayCrewId = addGroup('Day crew', '#10b981', listIds('Wren', 'Atlas', 'Ember'));
  const nightOwlsId = addGroup('Night owls', '#6366f1', listIds('Juno', 'Cass'));
  const makersId = addGroup('Makers', '#f59e0b', listIds('Bee', 'Fox'));
  const kitchenId = addGroup('Kitchen', '#f97316', listIds('Fox'), makersId);

  const parentIds = [dayCrewId, nightOwlsId, makersId, kitchenId];
  for (let index = parentIds.length; index < groupCount; index++) {
    const groupMemberIds = new Set(Array.from({ length: 12 }, () => writer.pickItem(memberIds)));
    const name = `${writer.pickItem(SECOND_NAMES)} cluster ${index}`;
    addGroup(
      name,
      getPresetColor(index),
      [...groupMemberIds],
      writer.pickItem([null, ...parentIds]),
    );
  }
}
