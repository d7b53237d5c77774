import { useWindowDimensions, View } from 'react-native';
import type { Hue } from '../config/tokens';
import Gradient from './Gradient';
import type { IconName } from './Icon';
import IconSquare from './IconSquare';
import Text from './Text';
import Touchable from './Touchable';

export type TileProps = {
  title: string;
  subtitle?: string;
  icon: IconName;
  hue: Hue;
  /** A count or a short text, such as a price. */
  badge?: string | number;
  onPress: () => void;
};

export default function Tile({ title, subtitle, icon, hue, badge, onPress }: TileProps) {
  const tone = `on-${hue}` as const;
  const narrow = useWindowDimensions().width < 360;
  return (
    <Touchable
      aria-label={[title, subtitle, badge].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className="grow rounded-2xl"
    >
      <Gradient
        hue={hue}
        watermark={icon}
        className={`min-h-[136px] grow justify-between gap-4 ${narrow ? 'p-2.5' : 'p-3.5'}`}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <IconSquare icon={icon} hue={hue} inset />
          {badge ? (
            <View className="rounded-full bg-black/15 px-2.5 py-1">
              <Text variant="small" tone={tone}>
                {badge}
              </Text>
            </View>
          ) : null}
        </View>
        <View>
          <Text variant={narrow ? 'label' : 'subheading'} weight="black" tone={tone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" weight="regular" tone={tone}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </Gradient>
    </Touchable>
  );
}
