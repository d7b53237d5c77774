import type { Roster } from '@kp/contract/api/attendance';
import type { ReactNode } from 'react';
import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import { useToday } from '../../../i18n';
import { useRoster } from '../../../queries/roster';
import { useBack } from '../../common/routing';

type Props = { groupId: string; title: string; children: (roster: Roster) => ReactNode };

/** Stands in for a screen until today's roster is there. */
export default function WithRoster({ groupId, title, children }: Props) {
  const query = useRoster(groupId, useToday());
  const onBack = useBack();
  if (query.data) return children(query.data);
  return (
    <Page>
      <PageHeader title={title} onBack={onBack} />
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
