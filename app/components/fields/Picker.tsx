import { toInstant, toLocal } from '@kp/contract/rules/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { useKitWords } from '../../i18n/words/kit';
import Button from '../Button';
import Sheet from '../Sheet';
import type { PickerProps } from './pickerProps';

/** The platform's own picker. It runs in UTC, so the device's zone cannot shift the value. */
export default function Picker({ mode, title, initial, onPick, onClose }: PickerProps) {
  const t = useKitWords();
  const language = useLanguage();
  const [draft, setDraft] = useState(() => new Date(toInstant(initial.date, initial.time, 0)));
  const shared = { mode, value: draft, timeZoneName: 'UTC' };
  const handlePick = (picked: Date) => {
    onClose();
    onPick(toLocal(picked, 0)[mode]);
  };
  // Made once: new handlers would put Android's open dialog back to its first value.
  const [androidDialog] = useState(() => (
    <DateTimePicker
      {...shared}
      is24Hour
      firstDayOfWeek={1}
      onValueChange={(_, picked) => handlePick(picked)}
      onDismiss={onClose}
    />
  ));
  if (Platform.OS === 'android') return androidDialog;
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={() => handlePick(draft)} />}
    >
      <View className="items-center">
        <DateTimePicker
          {...shared}
          display="spinner"
          themeVariant="light"
          locale={language === 'en' ? 'en-GB' : language}
          onValueChange={(_, picked) => setDraft(picked)}
        />
      </View>
    </Sheet>
  );
}
