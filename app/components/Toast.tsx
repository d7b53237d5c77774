import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../config/tokens';
import Icon from './Icon';
import { dismissToast, type ToastMessage } from './overlays';
import Text from './Text';
import Touchable from './Touchable';

/** Clears the dock and a page's footer. */
const LIFT = 96;

export default function Toast({ text, action, failed, atTop }: ToastMessage & { atTop: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  const handleAction = () => {
    dismissToast();
    action?.onPress();
  };
  return (
    <View
      className="absolute inset-x-4 z-20 items-center"
      style={[styles.through, atTop ? { top: top + 12 } : { bottom: bottom + LIFT }]}
    >
      <View
        role={failed ? 'alert' : 'status'}
        className={`min-h-12 max-w-full flex-row items-center gap-2.5 rounded-2xl px-4 ${failed ? 'bg-red-to' : 'bg-ink'}`}
        style={[SHADOWS.floating, !action && styles.untouchable]}
      >
        <Icon name={failed ? 'alert-circle' : 'check-circle'} size={20} tone="white" />
        <Text variant="label" tone="white" className="max-w-sm shrink py-3">
          {text}
        </Text>
        {action && (
          <Touchable onPress={handleAction} className="min-h-11 min-w-11 justify-center pl-2">
            <Text variant="label" weight="black" tone="sun">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  through: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});
