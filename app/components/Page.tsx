import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import OfflineBanner from './OfflineBanner';
import { useBottomRoom, usePullToRefresh } from './pageHooks';

export type PageProps = {
  children: ReactNode;
  /** Stays above the content as it scrolls. A header among the children scrolls away. */
  header?: ReactNode;
  /** Stays below the content, above the keyboard and the dock. */
  footer?: ReactNode;
  /** Off when the content scrolls by itself, as a PagedList does. */
  scroll?: boolean;
  width?: 'column' | 'wide';
  onRefresh?: () => unknown;
  /** Drawn behind everything, in place of white. */
  backdrop?: ReactNode;
  scrollRef?: Ref<ScrollView>;
};

/** A browser keeps the other tabs' pages behind this one, where the Tab key would reach them. */
const HIDDEN_WHEN_COVERED = 'web:[[aria-hidden=true]_&]:invisible';

export default function Page({
  children,
  header,
  footer,
  scroll = true,
  width = 'column',
  onRefresh,
  backdrop,
  scrollRef,
}: PageProps) {
  const { top, left, right } = useSafeAreaInsets();
  const bottomRoom = useBottomRoom();
  const refreshControl = usePullToRefresh(onRefresh);
  const column = `w-full self-center ${width === 'wide' ? 'max-w-wide' : 'max-w-column'}`;
  const content = `${column} gap-3 px-5 ${header ? 'pt-1' : 'pt-4'}`;
  return (
    <View
      role="main"
      className={`flex-1 bg-white ${HIDDEN_WHEN_COVERED}`}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {backdrop}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className={column}>
          <OfflineBanner />
          {header ? <View className="gap-3 px-5 pb-2 pt-4">{header}</View> : null}
        </View>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
          >
            <View
              className={`grow ${content}`}
              style={{ paddingBottom: 24 + (footer ? 0 : bottomRoom) }}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className={`flex-1 ${content}`}>{children}</View>
        )}
        {footer ? (
          <View className={`${column} gap-2 px-5 pt-2`} style={{ paddingBottom: 12 + bottomRoom }}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
