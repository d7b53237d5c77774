import type { Roster } from '@kp/contract/api/attendance';
import { whoIs } from '@kp/contract/rules/roster';
import { View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { confirm, type Question } from '../../../components/overlays';
import { useRosterWords } from '../../../i18n/words/roster';
import { firstNamesOf } from './rosterText';
import { useTaps } from './useTaps';

/** Both actions alert many families at once, so they name the children first. */
export default function EveryoneExpected({ roster }: { roster: Roster }) {
  const t = useRosterWords();
  const { tap, state } = useTaps(roster.date);
  const expected = whoIs(roster.children, 'expected');
  if (expected.length === 0) return null;
  const label = t('checkInAll', { total: expected.length });
  const askThen = async (kind: 'checkIn' | 'absent', question: Question) => {
    if (await confirm({ ...question, message: firstNamesOf(expected) })) tap(kind, expected);
  };
  return (
    <View className="flex-row items-center gap-2">
      <Button
        {...state}
        compact
        variant="secondary"
        icon="check-all"
        label={label}
        className="flex-1"
        onPress={() =>
          askThen('checkIn', { title: label, icon: 'check-all', confirmLabel: t('checkInThem') })
        }
      />
      <IconButton
        icon="account-off-outline"
        label={t('restAbsent')}
        disabled={state.disabled || state.busy}
        onPress={() =>
          askThen('absent', {
            title: t('restAbsent'),
            icon: 'account-off-outline',
            confirmLabel: t('markThem'),
            danger: true,
          })
        }
      />
    </View>
  );
}
