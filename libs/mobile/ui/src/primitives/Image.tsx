import { Image as ExpoImage, type ImageProps as ExpoImageProps } from 'expo-image';

export interface ImageProps extends Pick<ExpoImageProps, 'style' | 'contentFit' | 'onError'> {
  uri: string;
  /** Empty for a decorative image. */
  description: string;
}

/** Never caches to disk, where a copy would outlive the deletion of its record. */
export function Image({ uri, description, ...imageProps }: ImageProps): React.JSX.Element {
  return (
    <ExpoImage
      {...imageProps}
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel={description}
      cachePolicy="memory"
    />
  );
}
