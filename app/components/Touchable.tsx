import type { Ref } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

/** Whatever can be tapped: a button unless told otherwise, dimmed while pressed or disabled. */
export default function Touchable({
  className = '',
  disabled,
  ...rest
}: PressableProps & { ref?: Ref<View> }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      className={`active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
    />
  );
}
