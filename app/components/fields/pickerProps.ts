import type { LocalTime } from '@kp/contract/rules/time';

export type PickerProps = {
  mode: 'date' | 'time';
  title: string;
  initial: LocalTime;
  /** Gets a calendar date or a clock time, by the mode. */
  onPick: (value: string) => void;
  onClose: () => void;
};
