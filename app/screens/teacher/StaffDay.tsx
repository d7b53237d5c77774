import type { RosterChild } from '@kp/contract/api/attendance';
import type { Day, TimelineItem } from '@kp/contract/api/day';
import { problemText } from '@kp/contract/problems/index';
import { mayCorrect } from '@kp/contract/rules/attendance';
import { mayGetCare } from '@kp/contract/rules/roster';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import SectionHeading from '../../components/SectionHeading';
import Shortcut from '../../components/Shortcut';
import Text from '../../components/Text';
import { useFormat, useToday } from '../../i18n';
import { useNotesWords } from '../../i18n/words/notes';
import { useRosterWords } from '../../i18n/words/roster';
import { useMe } from '../../stores/session';
import DayHero from '../common/day/DayHero';
import { dotted } from '../common/day/itemText';
import Timeline from '../common/day/Timeline';
import { describeNotice, NOTE_ICONS } from '../common/notes/noteText';
import CareSheet, { type CareSubject } from './care/CareSheet';
import CareShortcuts from './care/CareShortcuts';
import Sleepers from './care/Sleepers';
import AttendanceSheet from './roster/AttendanceSheet';
import NextTap from './roster/NextTap';

export default function StaffDay({ child, day }: { child: RosterChild; day: Day }) {
  const t = useRosterWords();
  const notesWords = useNotesWords();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const [care, setCare] = useState<CareSubject>();
  const [times, setTimes] = useState<{ visitId?: string }>();
  const { date } = day;
  const correctable = mayCorrect(useMe().role, date, today);
  const openNotes = () => navigation.navigate('Notes', { childId: child.id });

  function actionOf(item: TimelineItem) {
    if (item.kind === 'note') return openNotes;
    if (!correctable) return undefined;
    const entry = child.entries.find(({ id }) => id === item.id);
    if (entry) return () => setCare({ type: entry.type, entry });
    const { nap } = child;
    if (nap?.id === item.id) return () => setCare({ type: 'sleep', nap });
    const visit = child.attendance?.visits.find(({ id }) => item.id.startsWith(id));
    return visit && (() => setTimes({ visitId: visit.id }));
  }

  return (
    <>
      {child.allergies ? (
        <Banner hue="red" icon="alert" title={t('allergy', { allergies: child.allergies })} />
      ) : null}
      {[child.away, child.pickup].map((note) => {
        const notice = note && describeNotice(note, format);
        return (
          notice && (
            <Banner
              key={note.id}
              hue="blue"
              icon={NOTE_ICONS[note.kind]}
              title={notice.title}
              text={dotted(notice.detail, note.text)}
              onPress={openNotes}
            />
          )
        );
      })}
      <DayHero day={day} />
      <View className="flex-row flex-wrap gap-2">
        {date === today && <NextTap child={child} date={date} />}
        <Button
          compact
          variant="secondary"
          icon="clock-edit-outline"
          label={t('typeTimes')}
          className="grow"
          disabled={!correctable && child.attendance !== null}
          onPress={() => setTimes({})}
        />
      </View>
      <View className="flex-row flex-wrap gap-y-2">
        <CareShortcuts
          disabled={date > today || !mayGetCare(child)}
          onPress={(type) => setCare({ type })}
        />
        <Shortcut
          icon={NOTE_ICONS.text}
          hue="blue"
          label={notesWords('title')}
          badge={child.unreadNotes}
          onPress={openNotes}
        />
      </View>
      <Sleepers asleep={child.nap && (date === today || date === child.nap.date) ? [child] : []} />
      <SectionHeading title={t('timeline')} />
      {day.timeline.length > 0 && (
        <Text variant="caption">
          {correctable ? t('tapToCorrect') : problemText('too_old_to_correct', format.language)}
        </Text>
      )}
      <Timeline
        day={day}
        actionOf={actionOf}
        empty={<EmptyState icon="clock-outline" hue="gray" title={t('emptyDay')} />}
      />
      {care && <CareSheet {...care} child={child} date={date} onClose={() => setCare(undefined)} />}
      {times && (
        <AttendanceSheet {...times} child={child} date={date} onClose={() => setTimes(undefined)} />
      )}
    </>
  );
}
