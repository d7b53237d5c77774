import type { Tone } from '../config/tokens';
import Badge, { useCountedLabel } from './Badge';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

const GROUNDS = { secondary: 'bg-fill', white: 'bg-white', ghost: '', primary: 'bg-amber-from' };

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  badge?: number;
  variant?: keyof typeof GROUNDS;
  tone?: Tone;
  disabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  badge,
  variant = 'secondary',
  tone,
  disabled,
}: Props) {
  const counted = useCountedLabel();
  return (
    <Touchable
      aria-label={counted(label, badge)}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-[14px] ${GROUNDS[variant]}`}
    >
      <Icon name={icon} tone={tone} />
      <Badge count={badge} />
    </Touchable>
  );
}
