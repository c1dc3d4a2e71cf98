import type { CustomFieldDef } from '@covey/domain';
import { formatCount, useLiveQuery } from '@covey/mobile/core';
import { IconButton, ListCardItem, ListRow, Row } from '@covey/mobile/ui';
import { countCustomFieldValues } from '@covey/storage';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { CUSTOM_FIELD_TYPE_APPEARANCES } from './customFieldTypes';
import { useCustomFieldMenu } from './useCustomFieldMenu';

const NO_BREAK_SPACE = '\u00a0';

interface CustomFieldRowProps {
  definition: CustomFieldDef;
  isFirst: boolean;
  isLast: boolean;
  onMove: (indexOffset: number) => void;
}

export function CustomFieldRow({
  definition,
  isFirst,
  isLast,
  onMove,
}: CustomFieldRowProps): React.JSX.Element {
  const showFieldMenu = useCustomFieldMenu(definition);
  const valueCount = useLiveQuery(countCustomFieldValues, definition.id);
  const { label: typeLabel, icon } = CUSTOM_FIELD_TYPE_APPEARANCES[definition.type];
  const countText = formatCount(valueCount, 'profile').replace(' ', NO_BREAK_SPACE);

  return (
    <ListCardItem isFirst={isFirst} isLast={isLast} testID="custom-field">
      <ListRow
        title={definition.label}
        subtitle={valueCount === 0 ? typeLabel : `${typeLabel} · ${countText}`}
        icon={icon}
        onPress={showFieldMenu}
        trailingControl={
          <Row gap="sm">
            <IconButton
              icon={ArrowUp}
              label={`Move ${definition.label} up`}
              isDisabled={isFirst}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon={ArrowDown}
              label={`Move ${definition.label} down`}
              isDisabled={isLast}
              onPress={() => onMove(1)}
            />
          </Row>
        }
      />
    </ListCardItem>
  );
}
