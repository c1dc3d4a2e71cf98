import type { Attachment } from '@covey/domain';
import { useDeviceSetting, type ImageSource } from '@covey/mobile/core';
import {
  IconButton,
  size,
  Spinner,
  Stack,
  useAction,
  useImagePicker,
  useMenu,
  useOpenSheet,
} from '@covey/mobile/ui';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlay from 'lucide-react-native/icons/image-play';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { GifPickerSheet } from '../gifs/GifPickerSheet';

interface AttachButtonProps {
  isDisabled: boolean;
  onAttach: (attachment: Attachment) => void;
}

export function AttachButton({ isDisabled, onAttach }: AttachButtonProps): React.JSX.Element {
  const showMenu = useMenu();
  const openSheet = useOpenSheet();
  const pickImage = useImagePicker();
  const [isGifSearchEnabled] = useDeviceSetting('isGifSearchEnabled');

  const [attachImage, isAttachingImage] = useAction(async (source: ImageSource) => {
    const image = await pickImage(source);
    if (image !== null)
      onAttach({ kind: 'image', path: image.attachmentName, aspectRatio: image.aspectRatio });
  }, 'Couldn’t add that photo. Try another one.');
  const attachGif = (): Promise<void> =>
    openSheet(<GifPickerSheet onSelect={({ url }) => onAttach({ kind: 'gif', url })} />);

  const showAttachMenu = (): void =>
    showMenu({
      title: 'Add to your message',
      items: [
        { title: 'Take a photo', icon: Camera, onPress: () => attachImage('camera') },
        { title: 'Choose a photo', icon: ImageIcon, onPress: () => attachImage('library') },
        isGifSearchEnabled && { title: 'Choose a GIF', icon: ImagePlay, onPress: attachGif },
      ],
    });

  if (isAttachingImage) {
    return (
      <Stack justify="center" style={styles.spinner}>
        <Spinner />
      </Stack>
    );
  }
  return (
    <IconButton
      icon={Plus}
      label="Add an attachment"
      isDisabled={isDisabled}
      onPress={showAttachMenu}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: size.iconButton, height: size.iconButton } });
