import { useAppNavigation, useLiveQuery, useMemberTerm } from '@covey/mobile/core';
import { Button, Screen } from '@covey/mobile/ui';
import { getMemberDirectory } from '@covey/storage';
import Plus from 'lucide-react-native/icons/plus';
import { MemberCardList } from './MemberCardList';

export function CustomFrontsScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const memberTerm = useMemberTerm();
  const { customFrontIds } = useLiveQuery(getMemberDirectory);

  return (
    <Screen
      title="Custom fronts"
      footer={
        <Button
          label="Add custom front"
          icon={Plus}
          onPress={() => navigation.navigate('MemberForm', { isCustomFront: true })}
        />
      }
    >
      <MemberCardList
        description={`States you can switch to, such as “Blurry” or “Asleep”. They show in your front history, and aren’t counted as ${memberTerm.plural}.`}
        memberIds={customFrontIds}
      />
    </Screen>
  );
}
