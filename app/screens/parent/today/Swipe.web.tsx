import { useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { stepOfSwipe, type SwipeProps } from './swipeStep';

const pointOf = (event: GestureResponderEvent) => event.nativeEvent.changedTouches[0];

/** A browser's touch events are enough, and keep the gesture library out of the first download. */
export default function Swipe({ onStep, children }: SwipeProps) {
  const start = useRef<ReturnType<typeof pointOf>>(undefined);
  const handleStart = (event: GestureResponderEvent) => {
    // React passes a sheet's events on to whatever opened it.
    const inside = (event.currentTarget as unknown as Node).contains(
      event.target as unknown as Node,
    );
    start.current = inside && event.nativeEvent.touches.length === 1 ? pointOf(event) : undefined;
  };
  const handleEnd = (event: GestureResponderEvent) => {
    const [from, to] = [start.current, pointOf(event)];
    const step = from && to && stepOfSwipe(to.pageX - from.pageX, to.pageY - from.pageY);
    if (step) onStep(step);
  };
  return (
    <View className="flex-1" onTouchStart={handleStart} onTouchEnd={handleEnd}>
      {children}
    </View>
  );
}
