import {
  DEFAULT_MEMBER_TERM,
  getMemberTermForms,
  MAX_NAME_LENGTH,
  type MemberTerm,
} from '@covey/domain';
import { useAppNavigation, useLiveQuery, useMemberTerm, useRecordStore } from '@covey/mobile/core';
import {
  ListCard,
  ListRow,
  Section,
  TextInputSheet,
  useCommand,
  useMenu,
  useOpenSheet,
} from '@covey/mobile/ui';
import { getSystem, renameSystem, setMemberTerm } from '@covey/storage';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';

const PRESET_TERMS: MemberTerm[] = [
  DEFAULT_MEMBER_TERM,
  { singular: 'headmate', plural: 'headmates' },
  { singular: 'alter', plural: 'alters' },
  { singular: 'part', plural: 'parts' },
];

function SystemNameRow(): React.JSX.Element {
  const store = useRecordStore();
  const openSheet = useOpenSheet();
  const { name } = useLiveQuery(getSystem);

  const openNameSheet = (): Promise<void> =>
    openSheet(
      <TextInputSheet
        title="Rename your system"
        label="System name"
        autoCapitalize="words"
        characterLimit={MAX_NAME_LENGTH}
        enterKeyHint="done"
        initialValue={name}
        onSubmit={(newName) => renameSystem(store, { name: newName })}
      />,
    );

  return <ListRow title="Name" subtitle={name} icon={Pencil} hasChevron onPress={openNameSheet} />;
}

function MemberTermRow(): React.JSX.Element {
  const navigation = useAppNavigation();
  const runCommand = useCommand();
  const showMenu = useMenu();
  const memberTerm = useMemberTerm();

  const isCurrentTerm = ({ singular, plural }: MemberTerm): boolean =>
    singular === memberTerm.singular && plural === memberTerm.plural;
  const isCustomTerm = !PRESET_TERMS.some(isCurrentTerm);

  const showTermMenu = (): void =>
    showMenu({
      title: 'What do you call yourselves?',
      message: 'Covey uses this word everywhere.',
      items: [
        ...PRESET_TERMS.map((term) => ({
          title: getMemberTermForms(term).capitalizedPlural,
          isSelected: isCurrentTerm(term),
          onPress: () => runCommand((store) => setMemberTerm(store, term)),
        })),
        {
          title: 'Our own word…',
          subtitle: isCustomTerm ? memberTerm.capitalizedPlural : null,
          isSelected: isCustomTerm,
          onPress: () => navigation.navigate('MemberTermForm'),
        },
      ],
    });

  return (
    <ListRow
      title="Word for us"
      subtitle={memberTerm.capitalizedPlural}
      icon={Users}
      hasChevron
      onPress={showTermMenu}
    />
  );
}

export function SystemSection(): React.JSX.Element {
  return (
    <Section title="System">
      <ListCard>
        <SystemNameRow />
        <MemberTermRow />
      </ListCard>
    </Section>
  );
}
