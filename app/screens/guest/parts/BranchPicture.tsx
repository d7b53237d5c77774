import type { BranchPhoto } from '@kp/contract/api/catalogue';
import type { PictureSize } from '@kp/contract/rules/media';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import { urlOf } from '../../../services/api';

type Props = { photo: BranchPhoto | undefined; size: PictureSize; whole?: boolean };

/** Fills its parent, blurred until it has loaded. Whatever holds it carries the label. */
export default function BranchPicture({ photo, size, whole }: Props) {
  if (!photo) {
    return (
      <View className="absolute inset-0 items-center justify-center bg-amber-tint">
        <Icon name="home-city" size={size === 'thumb' ? 24 : 64} tone="amber" />
      </View>
    );
  }
  const fit = whole ? 'contain' : 'cover';
  return (
    <View aria-hidden className="absolute inset-0">
      <Image
        accessibilityLabel=""
        source={{
          uri: urlOf('GET /catalogue/photos/:id/:size', { params: { id: photo.id, size } }),
        }}
        placeholder={photo.thumbhash ? { thumbhash: photo.thumbhash } : undefined}
        contentFit={fit}
        placeholderContentFit={fit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
