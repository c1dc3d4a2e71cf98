import { useAttachmentUri } from '@covey/mobile/core';
import { Image } from '@covey/mobile/ui';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MediaPlaceholder } from '../message/MediaPlaceholder';
import { useIsAttachmentMissing } from '../message/useIsAttachmentMissing';

/** Fills its parent. */
export function AttachmentImage({ name }: { name: string }): React.JSX.Element | null {
  const uri = useAttachmentUri(name);
  const isMissing = useIsAttachmentMissing(name);
  const [hasFailed, setHasFailed] = useState(false);

  if (isMissing)
    return <MediaPlaceholder icon={ImageIcon} text="This photo isn’t on this device yet" />;
  if (hasFailed) return <MediaPlaceholder icon={ImageOff} text="This photo can’t be shown" />;
  if (uri === null) return null;
  return (
    <Image
      uri={uri}
      description="Photo"
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
