import type { Roster } from '@kp/contract/api/attendance';
import { whoIs, type Presence } from '@kp/contract/rules/roster';
import HeroCard, { type Figure } from '../../../components/HeroCard';
import { useFormat, useNow, useZoneNote } from '../../../i18n';
import { useRosterWords } from '../../../i18n/words/roster';
import { dotted } from '../../common/day/itemText';
import { hintOf } from './rosterText';

export default function RosterHero({ roster }: { roster: Roster }) {
  const t = useRosterWords();
  const hint = hintOf(roster, useNow().time, useFormat());
  const count = (...presences: Presence[]) => whoIs(roster.children, ...presences).length;
  const figures: Figure[] = [
    { icon: 'check-circle', value: count('here'), label: t('here') },
    { icon: 'clock-outline', value: count('expected'), label: t('expected') },
    { icon: 'calendar-remove', value: count('noticed', 'absent', 'excused'), label: t('away') },
  ];
  return (
    <HeroCard
      hue="indigo"
      icon="account-group"
      title={t('hereOf', { here: count('here'), total: roster.children.length })}
      subtitle={dotted(hint, useZoneNote())}
      figures={
        count('gone') > 0
          ? [...figures, { icon: 'home-variant', value: count('gone'), label: t('gone') }]
          : figures
      }
    />
  );
}
