import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDTHS } from '../config/tokens';
import { useKitWords } from '../i18n/words/kit';
import IconButton from './IconButton';
import OverlayHost from './OverlayHost';
import Text from './Text';

export type SheetProps = {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays under the title as the content scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** In a wide window, makes room for three languages side by side. */
  wide?: boolean;
  children: ReactNode;
};

/** It closes without animation, so that another sheet or a screen can open in the same tap. */
export default function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  header,
  footer,
  wide,
  children,
}: SheetProps) {
  const t = useKitWords();
  const { top, bottom } = useSafeAreaInsets();
  const floating = useWindowDimensions().width > WIDTHS.column;
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className={`flex-1 items-center bg-ink/50 ${floating ? 'justify-center' : 'justify-end'}`}
      >
        <View
          className={`z-10 w-full shrink bg-white ${floating ? `mb-6 rounded-[30px] ${wide ? 'max-w-4xl' : 'max-w-lg'}` : 'rounded-t-[30px]'}`}
          style={{ marginTop: top + 24, paddingBottom: bottom + 12 }}
        >
          <View className="gap-3 px-5 pb-2 pt-5">
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <Text variant="heading" level={2}>
                  {title}
                </Text>
                {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
              </View>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            {header}
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName="gap-3 px-5 pb-3 pt-1"
          >
            {children}
          </ScrollView>
          {footer ? <View className="gap-2 px-5 pb-1 pt-2">{footer}</View> : null}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        <OverlayHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}
