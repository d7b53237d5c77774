import { ActivityIndicator, View, type ViewProps } from 'react-native';
import { colorOf, type Hue, type Tone } from '../config/tokens';
import Gradient from './Gradient';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const FLAT = { secondary: 'bg-fill', white: 'bg-white', ghost: '' };

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'danger' | keyof typeof FLAT;
  /** The gradient of a primary button, or the text of a flat one. */
  hue?: Hue;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** When the visible label is not enough, as in a list of "Check in" buttons. */
  spokenLabel?: string;
  /** For a button that is a link. */
  semantics?: Pick<ViewProps, 'role'>;
  className?: string;
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  hue,
  icon,
  busy,
  disabled,
  compact,
  spokenLabel,
  semantics,
  className = '',
}: ButtonProps) {
  const filled = variant === 'primary' || variant === 'danger';
  const fill = variant === 'danger' ? 'red' : (hue ?? 'amber');
  const tone: Tone = filled ? `on-${fill}` : (hue ?? 'ink');
  const size = compact ? 'min-h-11 gap-1.5 px-3' : 'min-h-[52px] gap-2 px-5';
  const layout = `grow flex-row items-center justify-center py-2 ${size}`;
  const content = (
    <>
      {busy ? (
        <ActivityIndicator aria-hidden color={colorOf(tone)} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />
      )}
      <Text variant="label" tone={tone} center className="shrink">
        {label}
      </Text>
    </>
  );
  return (
    <Touchable
      {...semantics}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`max-w-full rounded-2xl ${className}`}
    >
      {filled ? (
        <Gradient hue={fill} className={layout}>
          {content}
        </Gradient>
      ) : (
        <View className={`rounded-2xl ${FLAT[variant]} ${layout}`}>{content}</View>
      )}
    </Touchable>
  );
}
