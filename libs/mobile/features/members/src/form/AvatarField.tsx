import type { ImageSource } from '@covey/mobile/core';
import { MemberAvatar } from '@covey/mobile/member-ui';
import {
  Chip,
  EmojiPickerSheet,
  Row,
  spacing,
  Spinner,
  useAction,
  useImagePicker,
  useMenu,
  useOpenSheet,
} from '@covey/mobile/ui';
import Camera from 'lucide-react-native/icons/camera';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { MemberFormFieldProps } from './MemberFormFieldProps';

export function AvatarField({
  control,
  memberId,
}: MemberFormFieldProps & { memberId: string | undefined }): React.JSX.Element {
  const openSheet = useOpenSheet();
  const showMenu = useMenu();
  const pickImage = useImagePicker();
  const [name, color] = useWatch({ control, name: ['name', 'color'] });
  const { value: emoji, onChange: setEmoji } = useController({ control, name: 'emoji' }).field;
  const { value: avatarPath, onChange: setAvatarPath } = useController({
    control,
    name: 'avatarPath',
  }).field;

  const [pickPhoto, isPickingPhoto] = useAction(async (source: ImageSource) => {
    const image = await pickImage(source);
    if (image !== null) setAvatarPath(image.attachmentName);
  }, 'Couldn’t use that photo. Try another.');

  const showPhotoMenu = (): void =>
    showMenu({
      title: 'Photo',
      message: 'Covey keeps a smaller copy, without its location.',
      items: [
        { title: 'Take a photo', icon: Camera, onPress: () => pickPhoto('camera') },
        { title: 'Choose a photo', icon: Images, onPress: () => pickPhoto('library') },
        avatarPath !== null && {
          title: 'Remove photo',
          icon: Trash,
          variant: 'destructive',
          onPress: () => setAvatarPath(null),
        },
      ],
    });
  const pickEmoji = (): Promise<void> =>
    openSheet(
      <EmojiPickerSheet
        onSelect={setEmoji}
        onRemove={emoji === null ? undefined : () => setEmoji(null)}
      />,
    );

  return (
    <Row gap="lg" style={styles.field}>
      <MemberAvatar member={{ id: memberId, name, color, emoji, avatarPath }} size={72} hasRing />
      <Row isFlexible isWrapping gap="sm">
        <Chip label="Photo" icon={Camera} onPress={showPhotoMenu} />
        <Chip label="Emoji" icon={Smile} onPress={pickEmoji} />
        {isPickingPhoto && <Spinner size={18} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: spacing.sm, paddingLeft: spacing.xs } });
