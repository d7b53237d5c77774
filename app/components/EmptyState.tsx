import { View } from 'react-native';
import type { Hue } from '../config/tokens';
import Button from './Button';
import type { IconName } from './Icon';
import IconSquare from './IconSquare';
import Text from './Text';
import type { Action } from './types';

type Props = { icon: IconName; title: string; text?: string; hue?: Hue; action?: Action };

export default function EmptyState({ icon, title, text, hue = 'amber', action }: Props) {
  return (
    <View className="max-w-sm items-center gap-1.5 self-center px-4 py-8">
      <View className="mb-2 -rotate-6">
        <IconSquare icon={icon} hue={hue} size={64} />
      </View>
      <Text variant="subheading" center>
        {title}
      </Text>
      {text ? (
        <Text tone="muted" center>
          {text}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" className="mt-3" />}
    </View>
  );
}
