import { MAX_GROUP_LEVEL_COUNT, type GroupNode } from '@covey/domain';
import { Icon, IconTile, Row } from '@covey/mobile/ui';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Folder from 'lucide-react-native/icons/folder';

const TILE_SIZE = 32;
const INDENT_WIDTH = 28;

interface GroupTileProps {
  group: GroupNode;
  isIndented?: boolean;
}

/** The leading icon of a group row, indented by the depth of the group. */
export function GroupTile({ group, isIndented = true }: GroupTileProps): React.JSX.Element {
  const depth = isIndented ? Math.min(group.ancestorIds.length, MAX_GROUP_LEVEL_COUNT) : 0;

  return (
    <Row gap="xs" justify="flex-end" style={{ width: TILE_SIZE + depth * INDENT_WIDTH }}>
      {depth > 0 && <Icon icon={CornerDownRight} size={16} tone="outline" />}
      <IconTile icon={Folder} color={group.color} size={TILE_SIZE} />
    </Row>
  );
}
