import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { Linking, View } from 'react-native';
import Icon, { type IconName } from '../../../components/Icon';
import { toast } from '../../../components/overlays';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useNotesWords } from '../../../i18n/words/notes';
import { useTodayWords } from '../../../i18n/words/today';
import { useLoaded } from '../../common/deferred';
import { NOTE_ICONS } from '../../common/notes/noteText';
import type { NoticeSheetProps } from './NoticeSheet';

const loadNoticeSheet = () => import('./NoticeSheet');

/** The forms are fetched once the day is on screen, and so are there when the connection is not. */
const FETCH_FORMS_AFTER_MS = 600;

type Notice = Omit<NoticeSheetProps, 'onClose'>;

function Way({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-w-11 grow items-center gap-0.5 rounded-2xl bg-fill px-0.5 py-2"
    >
      <Icon name={icon} size={20} />
      <Text variant="small" tone="ink">
        {label}
      </Text>
    </Touchable>
  );
}

/** A device that cannot call shows the number. */
const call = (phone: string) =>
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => toast(phone));

/** A note, a pick-up or away notice, or a call. */
function TellTeacher({ child, date, phone }: Omit<Notice, 'kind'> & { phone?: string }) {
  const t = useNotesWords();
  const callLabel = useTodayWords()('call');
  const navigation = useNavigation();
  // An open form keeps its child, even if an alert switches the screen behind it.
  const [notice, setNotice] = useState<Notice>();
  const [settled, setSettled] = useState(false);
  const { value: NoticeSheet, retry } = useLoaded(settled || notice ? loadNoticeSheet : undefined);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), FETCH_FORMS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  const handleNotice = (kind: Notice['kind']) => {
    if (!NoticeSheet) retry();
    setNotice({ kind, child, date });
  };
  return (
    <View className="flex-row flex-wrap gap-1">
      <Way
        icon={NOTE_ICONS.text}
        label={t('note')}
        onPress={() => navigation.navigate('Notes', { childId: child.id })}
      />
      <Way icon={NOTE_ICONS.pickup} label={t('pickup')} onPress={() => handleNotice('pickup')} />
      <Way icon={NOTE_ICONS.away} label={t('away')} onPress={() => handleNotice('away')} />
      {phone ? <Way icon="phone" label={callLabel} onPress={() => call(phone)} /> : null}
      {notice && NoticeSheet && <NoticeSheet {...notice} onClose={() => setNotice(undefined)} />}
    </View>
  );
}

export default memo(TellTeacher);
