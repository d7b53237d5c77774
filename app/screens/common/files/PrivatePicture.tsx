import type { PictureSize } from '@kp/contract/rules/media';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { usePictureSource } from '../../../queries/pictureSource';

type Props = {
  publicId: string;
  size?: PictureSize;
  thumbhash?: string | null;
  /** Left out where a button or a name beside it already says what it is. */
  label?: string;
  fit?: 'cover' | 'contain';
};

/** A picture that only its viewer's sign-in opens. It fills its parent. */
export default function PrivatePicture({
  publicId,
  size = 'thumb',
  thumbhash,
  label = '',
  fit = 'cover',
}: Props) {
  const { source, onError } = usePictureSource(publicId, size);
  return (
    <Image
      source={source}
      onError={onError}
      recyclingKey={publicId}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={fit}
      contentFit={fit}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
