import { View } from 'react-native';
import Pill from '../../../components/Pill';

/** On a thumbnail, for staff: how many children are tagged, or that no family sees it. */
export default function TagBadge({ count }: { count: number }) {
  return (
    <View className="absolute bottom-1 left-1">
      <Pill
        label={`${count}`}
        icon={count ? 'account' : 'eye-off'}
        hue={count ? 'gray' : 'amber'}
      />
    </View>
  );
}
