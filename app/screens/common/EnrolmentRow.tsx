import type { EnrolmentRecord } from '@kp/contract/api/people';
import { formatDateDigits } from '@kp/contract/rules/dateWords';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useFormat, useToday } from '../../i18n';
import { useEnrolmentWords } from '../../i18n/words/enrolments';

const STATUS_LOOKS = {
  active: { hue: 'green', icon: 'check-circle' },
  upcoming: { hue: 'blue', icon: 'calendar-clock' },
  paused: { hue: 'amber', icon: 'pause-circle' },
  ended: { hue: 'gray', icon: 'flag-checkered' },
} as const;

type Props = { enrolment: EnrolmentRecord; onPress?: () => void };

export default function EnrolmentRow({ enrolment, onPress }: Props) {
  const t = useEnrolmentWords();
  const format = useFormat();
  const today = useToday();
  const { groupId, startDate, endDate, teachers, monthlyFee } = enrolment;
  const status = enrolment.status === 'active' && startDate > today ? 'upcoming' : enrolment.status;
  const lines = [
    `${t(groupId ? 'group' : 'course')} · ${format.text(enrolment.branchName)}`,
    endDate && endDate >= startDate
      ? `${formatDateDigits(startDate)} – ${formatDateDigits(endDate)}`
      : t('since', { date: format.dayWithYear(startDate) }),
    status !== 'ended' && teachers.join(', '),
  ];
  return (
    <Row
      title={format.text(enrolment.title)}
      subtitle={lines.filter(Boolean).join('\n')}
      icon={groupId ? 'account-group' : 'palette'}
      hue={groupId ? 'indigo' : 'violet'}
      onPress={onPress}
    >
      <Pill label={t(status)} {...STATUS_LOOKS[status]} />
      {Number(monthlyFee) > 0 && <Pill label={t('perMonth', { fee: format.money(monthlyFee) })} />}
    </Row>
  );
}
