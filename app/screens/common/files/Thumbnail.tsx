import { playingTime } from '@kp/contract/rules/media';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import PrivatePicture from './PrivatePicture';
import type { Viewed } from './viewed';

/** A video has no still, so it shows a play sign and its length. */
export function VideoTile({ durationSec }: Pick<Viewed, 'durationSec'>) {
  return (
    <View className="absolute inset-0 items-center justify-center bg-pink-to">
      <Icon name="play-circle" size={34} tone="white" />
      {durationSec ? (
        <Text variant="small" tone="white" weight="bold">
          {playingTime(durationSec)}
        </Text>
      ) : null}
    </View>
  );
}

/** Fills its parent. */
export default function Thumbnail({ item }: { item: Viewed }) {
  if (item.type === 'video') return <VideoTile durationSec={item.durationSec} />;
  return <PrivatePicture publicId={item.publicId} thumbhash={item.thumbhash} />;
}
