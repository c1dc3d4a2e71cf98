import { listFilledCustomFields, type FilledCustomField, type Member } from '@covey/domain';
import { useAppNavigation, useDateFormatter, useLiveQuery } from '@covey/mobile/core';
import {
  getPlainText,
  ListCard,
  ListRow,
  Markdown,
  Row,
  Section,
  size,
  spacing,
  Stack,
  Text,
} from '@covey/mobile/ui';
import { listCustomFields } from '@covey/storage';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { formatCustomFieldValue } from '../custom-fields/formatCustomFieldValue';

const MAX_INLINE_TEXT_LENGTH = 30;

function isLongOrFormatted(text: string): boolean {
  // A value such as "-" or "---" has no plain text, and is shown as typed.
  return text.length > MAX_INLINE_TEXT_LENGTH || ![text, ''].includes(getPlainText(text));
}

function FilledFieldRow({ field }: { field: FilledCustomField }): React.JSX.Element {
  const { formatDate } = useDateFormatter();
  const { label, type } = field.definition;
  const text = formatCustomFieldValue(field, (localDate) => formatDate(localDate, 'long'));

  if (type === 'text' && isLongOrFormatted(text)) {
    return (
      <Stack gap="xs" style={styles.row}>
        <Text tone="textSecondary">{label}</Text>
        <Markdown source={text} variant="bodySmall" />
      </Stack>
    );
  }
  return (
    <Row accessible isWrapping justify="space-between" style={[styles.row, styles.inlineRow]}>
      <Text tone="textSecondary" style={styles.inlineText}>
        {label}
      </Text>
      <Text selectable style={styles.inlineText}>
        {text}
      </Text>
    </Row>
  );
}

export function AboutSection({ member }: { member: Member }): React.JSX.Element {
  const navigation = useAppNavigation();
  const fields = listFilledCustomFields(useLiveQuery(listCustomFields), member.customFields);

  return (
    <Section title="About">
      <ListCard dividerInset="text">
        {member.description !== null && (
          <Stack style={styles.row}>
            <Markdown source={member.description} variant="bodySmall" />
          </Stack>
        )}
        {fields.map((field) => (
          <FilledFieldRow key={field.definition.id} field={field} />
        ))}
        {member.description === null && fields.length === 0 && (
          <ListRow
            variant="action"
            icon={Plus}
            title="Add a description"
            onPress={() => navigation.navigate('MemberForm', { memberId: member.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  inlineRow: { minHeight: size.control, columnGap: spacing.lg },
  inlineText: { maxWidth: '100%' },
});
