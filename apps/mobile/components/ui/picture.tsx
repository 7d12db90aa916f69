import { Image, type ImageProps } from 'expo-image';
import { memo } from 'react';
import { pictureSource } from '@/utils/picture-source';

type Props = Omit<ImageProps, 'source'> & { url: string; label?: string };

/** A picture from the server, kept on the device for offline use. Decoration unless it has a `label`. */
export const Picture = memo(function Picture({ url, label, ...rest }: Props) {
  const source = pictureSource(url);
  return (
    <Image
      source={source}
      recyclingKey={source.cacheKey}
      cachePolicy="memory-disk"
      contentFit="cover"
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      {...rest}
    />
  );
});
