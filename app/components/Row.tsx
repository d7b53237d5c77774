import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Hue } from '../config/tokens';
import Icon, { type IconName } from './Icon';
import IconSquare from './IconSquare';
import Text from './Text';
import Touchable from './Touchable';

export type RowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
  /** In place of the icon square, such as an Avatar. */
  leading?: ReactNode;
  /** Under the grey line, such as pills. */
  children?: ReactNode;
  /** Text or a part that is not itself tappable. It replaces the chevron unless that is asked for. */
  trailing?: ReactNode;
  /** A control of its own, beside the tappable area. */
  action?: ReactNode;
  chevron?: boolean;
  /** Cuts the grey line to this many lines. */
  lines?: number;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  semantics?: Pick<ViewProps, 'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'>;
};

export default function Row({
  title,
  subtitle,
  icon,
  hue,
  leading,
  children,
  trailing,
  action,
  onPress,
  chevron = Boolean(onPress && !trailing && !action),
  lines,
  danger,
  disabled,
  semantics,
}: RowProps) {
  const layout = 'min-h-[60px] grow basis-32 flex-row items-center gap-3 py-2.5';
  const content = (
    <>
      {leading ?? (icon && <IconSquare icon={icon} hue={danger ? 'red' : hue} />)}
      <View className="flex-1">
        <Text variant="label" tone={danger ? 'red' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
        {Children.toArray(children).length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1">{children}</View>
        )}
      </View>
      {trailing ? (
        <View className="max-w-[45%] items-end">
          {typeof trailing === 'string' ? (
            <Text variant="label" className="text-right">
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </View>
      ) : null}
      {chevron && <Icon name="chevron-right" size={20} tone="muted" />}
    </>
  );
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      {onPress ? (
        <Touchable {...semantics} disabled={disabled} onPress={() => onPress()} className={layout}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {action ? (
        <View className="max-w-full flex-row items-center gap-2 py-2">{action}</View>
      ) : null}
    </View>
  );
}
