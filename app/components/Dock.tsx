import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colorOf, SHADOWS } from '../config/tokens';
import Badge, { useCountedLabel } from './Badge';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** For a tab's `tabBarIcon` option. */
export const dockIcon = (name: IconName) =>
  function DockIcon({ focused }: { focused: boolean }) {
    return <Icon name={name} size={24} tone={focused ? 'amber' : 'muted'} />;
  };

/** The floating tab bar. It reads each tab's `title`, `tabBarIcon` and `tabBarBadge`. */
export default function Dock({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const counted = useCountedLabel();
  return (
    <View
      role="navigation"
      // A covered tab measures 0, which would shorten its page and lose the scroll position.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && reportHeight?.(layout.height)}
      className="absolute inset-x-0 bottom-0 items-center px-4"
      style={styles.through}
    >
      <View
        role="tablist"
        className="w-full max-w-md flex-row rounded-[30px] bg-white px-1.5"
        style={[SHADOWS.floating, { marginBottom: Math.max(insets.bottom, 14) }]}
      >
        {state.routes.map((route, index) => {
          const {
            title = route.name,
            tabBarIcon,
            tabBarBadge,
          } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const count = Number(tabBarBadge ?? 0);
          const handlePress = () => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              aria-label={counted(title, count)}
              onPress={handlePress}
              className="flex-1 items-center gap-0.5 py-2.5"
            >
              <View
                className={`h-8 w-14 items-center justify-center rounded-full ${focused ? 'bg-honey' : 'bg-white'}`}
              >
                {tabBarIcon?.({ focused, size: 24, color: colorOf(focused ? 'amber' : 'muted') })}
                <View className="absolute right-2 top-0.5 w-10">
                  <Badge count={count} />
                </View>
              </View>
              <Text
                variant="small"
                tone={focused ? 'amber' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ through: { pointerEvents: 'box-none' } });
