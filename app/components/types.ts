import type { Hue } from '../config/tokens';
import type { IconName } from './Icon';

export type Action = { label: string; onPress: () => void; icon?: IconName };

export type Option<Value> = {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  hue?: Hue;
};
