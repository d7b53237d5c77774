import type { ReactNode } from 'react';
import { View } from 'react-native';
import Segmented, { type SegmentedProps } from '../../../components/Segmented';
import Text from '../../../components/Text';

type Props = SegmentedProps<string> & {
  detail?: string;
  leading?: ReactNode;
  children?: ReactNode;
};

/** A name with its choices beside it, or under it where they would not fit. */
export default function PickRow({ detail, leading, children, ...choices }: Props) {
  return (
    <View className="min-h-[60px] flex-row flex-wrap items-center gap-x-2 gap-y-1.5 py-2">
      <View className="grow-[99] basis-28 flex-row items-center gap-2">
        {leading}
        <View className="flex-1 items-start gap-0.5">
          <Text variant="label" className="max-w-full">
            {choices.label}
          </Text>
          {detail ? (
            <Text variant="small" weight="regular" tone="soft">
              {detail}
            </Text>
          ) : null}
          {children}
        </View>
      </View>
      <View className="max-w-full grow">
        <Segmented {...choices} />
      </View>
    </View>
  );
}
