import type { ReactNode } from 'react';
import { View } from 'react-native';
import Icon from '../Icon';
import Text from '../Text';

export type FieldProps = { label: string; error?: string; hint?: string };

/** A label above a control, and its error or hint below. */
export default function Field({
  label,
  error,
  hint,
  aside,
  children,
}: FieldProps & { aside?: ReactNode; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end justify-between gap-2 px-1">
        <Text variant="caption" weight="bold" tone="gray" className="shrink">
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row gap-1 px-1">
          <Icon name="alert-circle" size={18} tone="red" />
          <Text variant="caption" tone="red" className="flex-1">
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text variant="caption" tone="soft" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function fieldBox(error: string | undefined, focused = false) {
  const resting = error ? 'border-red-from' : 'border-edge';
  return `min-h-[52px] flex-row items-center gap-2 rounded-2xl bg-white ${focused ? 'border-2 border-ink pl-[13px] pr-[3px]' : `border pl-3.5 pr-1 ${resting}`}`;
}
