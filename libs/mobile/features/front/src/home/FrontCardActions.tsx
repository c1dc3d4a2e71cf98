import { useAppNavigation, useMemberTerm } from '@covey/mobile/core';
import { Button, useOpenSheet } from '@covey/mobile/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { SwitchSheet } from '../switch/SwitchSheet';

interface FrontCardActionsProps {
  hasMembers: boolean;
  hasFronters: boolean;
}

export function FrontCardActions({
  hasMembers,
  hasFronters,
}: FrontCardActionsProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const memberTerm = useMemberTerm();

  if (!hasMembers && !hasFronters) {
    return (
      <Button
        isFlexible
        icon={Plus}
        label={`Add your first ${memberTerm.singular}`}
        onPress={() => navigation.navigate('MemberForm')}
      />
    );
  }
  return (
    <>
      <Button
        isFlexible
        icon={ArrowLeftRight}
        label={hasFronters ? 'Switch' : 'Choose who’s fronting'}
        onPress={() => openSheet(<SwitchSheet />)}
      />
      {hasFronters && (
        <Button
          isFlexible
          variant="secondary"
          icon={UserRoundPlus}
          label="Co-front"
          onPress={() => openSheet(<SwitchSheet isCofront />)}
        />
      )}
    </>
  );
}
