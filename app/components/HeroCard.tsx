import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WIDTHS, type Hue } from '../config/tokens';
import Gradient from './Gradient';
import Icon, { type IconName } from './Icon';
import IconSquare from './IconSquare';
import Text from './Text';

export type Figure = { icon: IconName; value: string | number; label: string };

type Props = {
  hue: Hue;
  icon: IconName;
  title: string;
  subtitle?: string;
  figures?: Figure[];
  children?: ReactNode;
};

/** What the longest Russian label needs. With less room, each figure takes only its own width. */
const EVEN_WIDTH = 72;
/** With less than this for each, figures go two to a line. */
const PACKED_WIDTH = 60;
const SIDE_ROOM = 68;

export default function HeroCard({ hue, icon, title, subtitle, figures = [], children }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const tone = `on-${hue}` as const;
  const room = Math.min(width, WIDTHS.column) - SIDE_ROOM;
  const share = room / figures.length / fontScale;
  const columns = share >= PACKED_WIDTH ? figures.length : 2;
  const packed = share >= PACKED_WIDTH && share < EVEN_WIDTH;
  return (
    <Gradient hue={hue} watermark={icon} className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconSquare icon={icon} hue={hue} inset />
        <View className="flex-1">
          <Text variant="subheading" tone={tone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone={tone}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {figures.length > 0 && (
        <View
          className={`flex-row gap-y-3 rounded-xl py-2.5 ${packed ? '' : 'flex-wrap'} ${hue === 'amber' ? 'bg-white/25' : 'bg-black/15'}`}
        >
          {figures.map((figure, index) => (
            <View
              key={figure.label}
              accessible
              className={`grow items-center gap-0.5 px-0.5 ${index % columns ? 'border-l border-white/20' : ''}`}
              style={packed ? { flexShrink: 1 } : { width: `${Math.floor(100 / columns)}%` }}
            >
              <Icon name={figure.icon} size={20} tone={tone} />
              <Text variant="label" weight="black" tone={tone} center>
                {figure.value}
              </Text>
              <Text variant="small" weight="regular" tone={tone} center>
                {figure.label}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </Gradient>
  );
}
