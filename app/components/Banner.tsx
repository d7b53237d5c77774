import { View } from 'react-native';
import { HUES, type Hue } from '../config/tokens';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import type { Action } from './types';

type Props = {
  title?: string;
  text?: string;
  hue?: Hue;
  icon?: IconName;
  action?: Action;
  /** Makes the whole banner a button. Not together with `action`. */
  onPress?: () => void;
};

/** A tinted notice. A red one is announced as an alert. */
export default function Banner({
  title,
  text,
  hue = 'amber',
  icon = hue === 'red' ? 'alert-circle' : 'information',
  action,
  onPress,
}: Props) {
  const look = {
    className: 'min-h-11 flex-row items-center gap-3 rounded-2xl px-3.5 py-3',
    style: { backgroundColor: HUES[hue].tint },
  };
  const content = (
    <>
      <Icon name={icon} tone={hue} />
      <View className="flex-1 items-start">
        {title ? (
          <Text variant="label" tone={hue}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant="caption" tone={hue} className="max-w-full">
            {text}
          </Text>
        ) : null}
        {action && <Button {...action} variant="white" hue={hue} compact className="mt-2" />}
      </View>
      {onPress && <Icon name="chevron-right" size={20} tone={hue} />}
    </>
  );
  if (onPress)
    return (
      <Touchable {...look} onPress={() => onPress()}>
        {content}
      </Touchable>
    );
  return (
    <View {...look} role={hue === 'red' ? 'alert' : undefined} aria-live="polite">
      {content}
    </View>
  );
}
