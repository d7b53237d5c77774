import type { NoteKind } from '@kp/contract/api/notes';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking, View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { toast } from '../../../components/overlays';
import { useNotesWords } from '../../../i18n/words/notes';
import { useTodayWords } from '../../../i18n/words/today';
import type { LinkedChild } from '../../../stores/chosenChild';
import { useLoaded } from '../../common/deferred';
import { NOTE_ICONS } from '../../common/notes/noteText';
import type { NoticeSheetProps } from './NoticeSheet';

const loadNoticeSheet = () => import('./NoticeSheet');

/** The forms are fetched once the day is on screen, and so are there when the connection is not. */
const FETCH_FORMS_AFTER_MS = 600;

type Props = { child: LinkedChild; date: NoticeSheetProps['date']; phone?: string };

/** A note, a pick-up or away notice, or a call. All but the call work offline. */
export default function TellTeacher({ child, date, phone }: Props) {
  const t = useNotesWords();
  const words = useTodayWords();
  const navigation = useNavigation();
  const [notice, setNotice] = useState<NoticeSheetProps['kind']>();
  const [settled, setSettled] = useState(false);
  const { value: NoticeSheet, retry } = useLoaded(settled || notice ? loadNoticeSheet : undefined);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), FETCH_FORMS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  const handleNotice = (kind: NoticeSheetProps['kind']) => {
    if (!NoticeSheet) retry();
    setNotice(kind);
  };

  const renderButton = (kind: NoteKind, label: string, onPress: () => void) => (
    <Button
      compact
      variant="secondary"
      icon={NOTE_ICONS[kind]}
      label={label}
      onPress={onPress}
      className="grow"
    />
  );
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {renderButton('text', t('note'), () => navigation.navigate('Notes', { childId: child.id }))}
      {renderButton('pickup', t('pickup'), () => handleNotice('pickup'))}
      {renderButton('away', t('away'), () => handleNotice('away'))}
      {phone ? (
        <IconButton
          icon="phone"
          label={words('call')}
          onPress={() =>
            Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => toast(phone))
          }
        />
      ) : null}
      {notice && NoticeSheet && (
        <NoticeSheet kind={notice} child={child} date={date} onClose={() => setNotice(undefined)} />
      )}
    </View>
  );
}
