import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';

/** On a thumbnail, for staff: how many children are tagged, or that no family sees it. */
export default function TagBadge({ count }: { count: number }) {
  const ground = count ? 'bg-white' : 'bg-amber-from';
  return (
    <View
      className={`absolute left-1 top-1 h-5 flex-row items-center gap-0.5 rounded-full px-1.5 ${ground}`}
    >
      <Icon name={count ? 'account' : 'eye-off'} size={13} />
      {count > 0 && (
        <Text variant="small" tone="ink" allowFontScaling={false}>
          {count}
        </Text>
      )}
    </View>
  );
}
