import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type Props = {
  index: number;
  /** One for each page. */
  keys: string[];
  zoomable: boolean;
  renderPage: (index: number) => ReactNode;
  onStep: (step: number) => void;
};

const MAX_ZOOM = 5;
const TAP_ZOOM = 2.5;
/** A swipe turns the page when it would come to rest past this share of the width. */
const TURN_SHARE = 0.25;
const COAST_SECONDS = 0.15;
/** A drag that starts down here belongs to a video's own slider. */
const PLAYER_CONTROLS_HEIGHT = 110;

/** Pages side by side: swipe to turn, pinch or double-tap to zoom, drag to look around. */
export default function Stage({ index, keys, zoomable, renderPage, onStep }: Props) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const count = keys.length;
  const swiped = useSharedValue(0);
  const zoom = useSharedValue(1);
  const shift = useSharedValue({ x: 0, y: 0 });

  const shownKey = keys[index];
  useEffect(() => {
    zoom.set(1);
    shift.set({ x: 0, y: 0 });
    swiped.set(withTiming(0));
  }, [shownKey, zoom, shift, swiped]);

  /** Keeps a zoomed picture's edges from coming into the frame. */
  const bounded = (x: number, y: number, scale: number) => {
    'worklet';
    const [roomX, roomY] = [(width * (scale - 1)) / 2, (height * (scale - 1)) / 2];
    return { x: clamp(x, -roomX, roomX), y: clamp(y, -roomY, roomY) };
  };
  /** The shift that keeps the point under the fingers still while the zoom changes. */
  const zoomedAbout = (pointX: number, pointY: number, scale: number) => {
    'worklet';
    const { x, y } = shift.get();
    const [fromX, fromY, ratio] = [pointX - width / 2, pointY - height / 2, scale / zoom.get()];
    return bounded(fromX - (fromX - x) * ratio, fromY - (fromY - y) * ratio, scale);
  };
  const turn = (step: number) => {
    swiped.set(swiped.get() + step * width);
    onStep(step);
  };

  const drag = Gesture.Pan()
    .hitSlop({ bottom: zoomable ? 0 : -PLAYER_CONTROLS_HEIGHT })
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = shift.get();
      if (zoom.get() > 1) shift.set(bounded(x + changeX, y + changeY, zoom.get()));
      else swiped.set(swiped.get() + changeX);
    })
    .onEnd(({ velocityX }) => {
      const rest = zoom.get() > 1 ? 0 : swiped.get() + velocityX * COAST_SECONDS;
      const step = Math.abs(rest) > width * TURN_SHARE ? -Math.sign(rest) : 0;
      if (step !== 0 && index + step >= 0 && index + step < count) scheduleOnRN(turn, step);
      else swiped.set(withTiming(0));
    });
  const pinch = Gesture.Pinch()
    .enabled(zoomable)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(zoom.get() * scaleChange, 1, MAX_ZOOM);
      shift.set(zoomedAbout(focalX, focalY, scale));
      zoom.set(scale);
    });
  const doubleTap = Gesture.Tap()
    .enabled(zoomable)
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const scale = zoom.get() > 1 ? 1 : TAP_ZOOM;
      shift.set(withTiming(zoomedAbout(x, y, scale)));
      zoom.set(withTiming(scale));
    });

  const strip = useAnimatedStyle(() => ({ transform: [{ translateX: swiped.get() }] }));
  const lens = useAnimatedStyle(() => ({
    transform: [
      { translateX: shift.get().x },
      { translateY: shift.get().y },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch, doubleTap)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, lens]}>
          <Animated.View style={[StyleSheet.absoluteFill, strip]}>
            {[index - 1, index, index + 1].map(
              (at) =>
                keys[at] && (
                  <View
                    key={keys[at]}
                    aria-hidden={at !== index}
                    className="absolute h-full w-full"
                    style={{
                      left: (at - index) * width,
                      pointerEvents: zoomable ? 'none' : 'auto',
                    }}
                  >
                    {renderPage(at)}
                  </View>
                ),
            )}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
