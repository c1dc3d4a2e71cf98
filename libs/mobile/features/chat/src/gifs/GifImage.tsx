import { useDeviceSetting } from '@covey/mobile/core';
import { Image } from '@covey/mobile/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImagePlay from 'lucide-react-native/icons/image-play';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MediaPlaceholder } from '../message/MediaPlaceholder';

/** Fills its parent. While GIFs are off on this device, it makes no request. */
export function GifImage({ url }: { url: string }): React.JSX.Element {
  const [isGifSearchEnabled] = useDeviceSetting('isGifSearchEnabled');
  const [hasFailed, setHasFailed] = useState(false);

  if (!isGifSearchEnabled)
    return <MediaPlaceholder icon={ImagePlay} text="GIFs are off on this device" />;
  if (hasFailed) return <MediaPlaceholder icon={CloudOff} text="This GIF didn’t load" />;
  return (
    <Image
      uri={url}
      description="GIF"
      contentFit="contain"
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
