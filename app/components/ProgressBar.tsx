import { View } from 'react-native';
import { HUES, type Hue } from '../config/tokens';

type Props = { label: string; /** From 0 to 1. */ value: number; hue?: Hue };

export default function ProgressBar({ label, value, hue = 'green' }: Props) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-2 rounded-full"
        style={{ width: `${percent}%`, backgroundColor: HUES[hue].from }}
      />
    </View>
  );
}
