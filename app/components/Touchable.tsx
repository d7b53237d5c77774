import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  View,
  type PressableProps,
} from 'react-native';

/** Whatever can be tapped: a button unless told otherwise, dimmed while pressed or disabled. */
export default function Touchable({
  className = '',
  disabled,
  ...rest
}: PressableProps & { ref?: Ref<View> }) {
  // On the web a Pressable takes the space bar only as a button, not as a checkbox, radio or tab.
  const handleKeyDown = (event: GestureResponderEvent & { key?: string }) => {
    if (event.key !== ' ' || disabled || (rest.role ?? 'button') === 'button') return;
    event.preventDefault();
    rest.onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      {...rest}
      className={`active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
    />
  );
}
