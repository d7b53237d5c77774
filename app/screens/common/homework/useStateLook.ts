import { isOverdue, type HomeworkState } from '@kp/contract/rules/homework';
import type { CalendarDate } from '@kp/contract/rules/time';
import type { IconName } from '../../../components/Icon';
import type { Hue } from '../../../config/tokens';
import { useToday } from '../../../i18n';
import { useLearningWords } from '../../../i18n/words/learning';

const LOOKS = {
  assigned: { hue: 'blue', icon: 'book-open-variant' },
  overdue: { hue: 'red', icon: 'clock-alert-outline' },
  missed: { hue: 'red', icon: 'close-circle-outline' },
  doneAtHome: { hue: 'amber', icon: 'home-outline' },
  confirmed: { hue: 'green', icon: 'check-circle' },
} satisfies Record<string, { hue: Hue; icon: IconName }>;

export function useStateLook() {
  const t = useLearningWords();
  const today = useToday();
  return (state: HomeworkState, dueDate: CalendarDate) => {
    const shown = state === 'assigned' && isOverdue(state, dueDate, today) ? 'overdue' : state;
    return { ...LOOKS[shown], label: t(shown) };
  };
}
