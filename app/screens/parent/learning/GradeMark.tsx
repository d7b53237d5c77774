import { View } from 'react-native';
import Text from '../../../components/Text';

export default function GradeMark({ value }: { value: number }) {
  return (
    <View className="min-h-11 min-w-11 items-center justify-center rounded-[14px] bg-violet-tint">
      <Text tone="violet" weight="black" variant="subheading">
        {value}
      </Text>
    </View>
  );
}
