import { formatList } from '@covey/mobile/core';
import { accentColors, ListCard, ListRow, Section, SwitchRow, Text } from '@covey/mobile/ui';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Merge from 'lucide-react-native/icons/merge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { AdjustablePreview } from './useAdjustablePreview';

/** Offers only the choices that apply to the file. */
export function ChoicesSection({
  preview: { source, choices, report },
  isUpdating,
  changeChoices,
  addAvatars,
}: AdjustablePreview): React.JSX.Element | null {
  const { matchedMemberNames, encryptedMessageSamples } = report;
  const isSimplyPlural = source.format === 'simply-plural';
  if (!isSimplyPlural && matchedMemberNames.length === 0) return null;

  return (
    <Section title="Your choice">
      <ListCard>
        {isSimplyPlural && (
          <ListRow
            title={source.archive === null ? 'Add avatars' : 'Choose other avatars'}
            subtitle={
              source.archive === null
                ? 'They are in a separate ZIP. You can also import it later.'
                : 'Your avatars ZIP is included.'
            }
            variant="action"
            icon={ImagePlus}
            isDisabled={isUpdating}
            onPress={addAvatars}
          />
        )}
        {matchedMemberNames.length > 0 && (
          <SwitchRow
            title="Combine matches"
            subtitle={`${formatList(matchedMemberNames)} came from another app already. Turn this off for separate profiles.`}
            icon={Merge}
            iconColor={accentColors.emerald}
            isChecked={choices.combinesMatchedMembers}
            isDisabled={isUpdating}
            onChange={(combinesMatchedMembers) => changeChoices({ combinesMatchedMembers })}
          />
        )}
        {encryptedMessageSamples.length > 0 && (
          <SwitchRow
            title="Include scrambled chat"
            subtitle="Turn this on only if you can read these messages:"
            icon={MessageCircle}
            iconColor={accentColors.sky}
            isChecked={choices.includesEncryptedMessages}
            isDisabled={isUpdating}
            onChange={(includesEncryptedMessages) => changeChoices({ includesEncryptedMessages })}
          >
            {encryptedMessageSamples.map((sample, index) => (
              <Text key={index} variant="caption" weight="medium" numberOfLines={1}>
                {sample}
              </Text>
            ))}
          </SwitchRow>
        )}
      </ListCard>
    </Section>
  );
}
