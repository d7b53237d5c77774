import type { Roster } from '@kp/contract/api/attendance';
import { needsRealEnd } from '@kp/contract/rules/care';
import type { CalendarDate } from '@kp/contract/rules/time';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import Shortcut from '../../../components/Shortcut';
import { useFormat, useNow } from '../../../i18n';
import { useCareEntryWords } from '../../../i18n/words/careEntry';
import { useRosterWords } from '../../../i18n/words/roster';
import { useRoster } from '../../../queries/roster';
import { useExtensions } from '../../common/extensions';
import { useOpenRoute } from '../../common/routing';
import CareShortcuts from '../care/CareShortcuts';
import EveryoneExpected from './EveryoneExpected';
import RosterHero from './RosterHero';
import RosterRow from './RosterRow';
import { firstNamesOf } from './rosterText';

function ForgottenNaps({ roster }: { roster: Roster }) {
  const t = useCareEntryWords();
  const navigation = useNavigation();
  const now = useNow();
  const forgotten = roster.children.filter(({ nap }) => nap && needsRealEnd(nap, now));
  if (forgotten.length === 0) return null;
  return (
    <Banner
      icon="timer-alert-outline"
      title={t('realEndTitle')}
      text={t('realEndText', { names: firstNamesOf(forgotten) })}
      onPress={() => navigation.navigate('GroupNap', { groupId: roster.id })}
    />
  );
}

export default function GroupRoster({ groupId, date }: { groupId: string; date: CalendarDate }) {
  const t = useRosterWords();
  const format = useFormat();
  const openRoute = useOpenRoute();
  const [nearest, ...others] = useExtensions().rosterActions;
  return (
    <QueryView query={useRoster(groupId, date)}>
      {(roster) => (
        <>
          <RosterHero roster={roster} />
          <View className="flex-row flex-wrap gap-y-2">
            <CareShortcuts
              onPress={(type) =>
                type === 'sleep'
                  ? openRoute('GroupNap', { groupId })
                  : openRoute('GroupCare', { groupId, type })
              }
            />
            {nearest && (
              <Shortcut
                icon={nearest.icon}
                hue={nearest.hue}
                label={format.text(nearest.title)}
                onPress={() => openRoute(nearest.screen, { groupId })}
              />
            )}
          </View>
          <ForgottenNaps roster={roster} />
          <EveryoneExpected roster={roster} />
          {roster.children.length > 0 ? (
            <RowGroup>
              {roster.children.map((child) => (
                <RosterRow key={child.id} child={child} date={date} />
              ))}
            </RowGroup>
          ) : (
            <EmptyState icon="account-group" title={t('noChildren')} text={t('noChildrenText')} />
          )}
          {others.length > 0 && (
            <>
              <SectionHeading title={t('more')} />
              <RowGroup>
                {others.map(({ screen, title, icon, hue }) => (
                  <Row
                    key={screen}
                    title={format.text(title)}
                    icon={icon}
                    hue={hue}
                    onPress={() => openRoute(screen, { groupId })}
                  />
                ))}
              </RowGroup>
            </>
          )}
        </>
      )}
    </QueryView>
  );
}
