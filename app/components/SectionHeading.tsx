import type { ReactNode } from 'react';
import { View } from 'react-native';
import Text from './Text';

export default function SectionHeading({ title, right }: { title: string; right?: ReactNode }) {
  return (
    <View className="mt-3 flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="heading" level={2} className="shrink">
        {title}
      </Text>
      {right && <View className="max-w-full">{right}</View>}
    </View>
  );
}
