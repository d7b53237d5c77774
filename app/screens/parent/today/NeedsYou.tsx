import type { Day } from '@kp/contract/api/day';
import { excerptOf } from '@kp/contract/rules/notes';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Banner from '../../../components/Banner';
import { useFormat } from '../../../i18n';
import { useTodayWords } from '../../../i18n/words/today';

/** What waits for the parent, however old it is. */
function NeedsYou({ day }: { day: Day }) {
  const t = useTodayWords();
  const format = useFormat();
  const navigation = useNavigation();
  const { unreadNote, unreadAnnouncement, overdue } = day;
  return (
    <>
      {unreadNote && (
        <Banner
          icon="note-text"
          title={t('newNote', { author: unreadNote.authorName })}
          text={excerptOf(unreadNote.text)}
          onPress={() => navigation.navigate('Notes', { childId: day.child.id })}
        />
      )}
      {unreadAnnouncement && (
        <Banner
          hue="blue"
          icon="bullhorn"
          text={t('announcement', { title: format.text(unreadAnnouncement.title) })}
          onPress={() =>
            navigation.navigate('Announcement', { announcementId: unreadAnnouncement.id })
          }
        />
      )}
      {overdue && (
        <Banner
          hue="red"
          icon="wallet"
          text={t('unpaid', {
            month: format.capitalise(format.month(overdue.month)),
            amount: format.money(overdue.remainder),
          })}
          onPress={() => navigation.navigate('Payments')}
        />
      )}
    </>
  );
}

export default memo(NeedsYou);
