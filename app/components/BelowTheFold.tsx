import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lets the top of a page be drawn first. Its children follow at once, without blocking a tap. */
export default function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : <View className="h-[1200px]" />;
}
