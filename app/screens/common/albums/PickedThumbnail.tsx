import { wholeSeconds } from '@kp/contract/rules/media';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import type { PickedFile } from '../files/chooseFiles';
import { VideoTile } from '../files/Thumbnail';

type Props = { file: PickedFile | null; fit?: 'cover' | 'contain' };

/** A file still on the device. It fills its parent; the icon shows where a browser cannot read it. */
export default function PickedThumbnail({ file, fit = 'cover' }: Props) {
  if (file?.type === 'video') {
    return <VideoTile durationSec={file.seconds && wholeSeconds(file.seconds)} />;
  }
  return (
    <View className="absolute inset-0 items-center justify-center bg-pink-tint">
      <Icon name="image" tone="pink" />
      {file && (
        <Image
          source={{ uri: file.uri }}
          cachePolicy="none"
          contentFit={fit}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
