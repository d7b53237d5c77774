import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { stepOfSwipe, type SwipeProps } from './swipeStep';

/** Reports a sideways swipe over its content, and leaves scrolling alone. */
export default function Swipe({ onStep, children }: SwipeProps) {
  const pan = Gesture.Pan()
    .withTestId('day-swipe')
    .runOnJS(true)
    .activeOffsetX([-24, 24])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX, translationY }, finished) => {
      const step = stepOfSwipe(translationX, translationY);
      if (finished && step) onStep(step);
    });
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pan}>
        <View collapsable={false} className="flex-1">
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
