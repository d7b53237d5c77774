import { View } from 'react-native';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

type Props = {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** `checkbox` for a filter that toggles, `radio` in a labelled ChipRow, `button` to open a sheet. */
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  disabled?: boolean;
};

export default function Chip({
  label,
  detail,
  onPress,
  selected = false,
  icon,
  role = 'button',
  disabled,
}: Props) {
  const tone = selected ? 'amber' : 'ink';
  const ground = selected ? 'border-amber-to bg-amber-tint' : 'border-line bg-white';
  const shownIcon = icon ?? (selected && role === 'checkbox' ? 'check' : undefined);
  return (
    <Touchable
      role={role}
      aria-label={detail ? `${label} · ${detail}` : label}
      aria-checked={role === 'checkbox' || role === 'radio' ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${ground}`}
    >
      {shownIcon && <Icon name={shownIcon} size={18} tone={tone} />}
      <View className="shrink">
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" weight="regular" tone={tone} className="-mt-0.5">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
