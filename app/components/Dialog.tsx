import { Modal, ScrollView, View } from 'react-native';
import { useKitWords } from '../i18n/words/kit';
import Button from './Button';
import Gradient from './Gradient';
import Icon from './Icon';
import type { Question } from './overlays';
import Text from './Text';

type Props = Question & { answer: (confirmed: boolean) => void };

export default function Dialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}: Props) {
  const t = useKitWords();
  const hue = danger ? 'red' : 'amber';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView
        className="bg-ink/50"
        contentContainerClassName="grow items-center justify-center px-6 py-12"
      >
        <View className="w-full max-w-sm gap-2 rounded-[36px] bg-white p-6">
          <Gradient
            hue={hue}
            className="mb-3 mt-1 h-[72px] w-[72px] rotate-6 items-center justify-center self-center"
          >
            <Icon name={icon ?? (danger ? 'alert' : 'help')} size={36} tone={`on-${hue}`} />
          </Gradient>
          <Text variant="heading" level={2} center>
            {title}
          </Text>
          {message ? (
            <Text tone="soft" center selectable>
              {message}
            </Text>
          ) : null}
          <View className="mt-3 flex-col-reverse gap-2">
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('cancel')}
                variant="secondary"
                onPress={() => answer(false)}
              />
            )}
            <Button
              label={confirmLabel ?? t('ok')}
              variant={danger ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}
