import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import { useImportWords } from '../../../i18n/words/rosterImport';
import { useRosterRun } from '../../../queries/rosterImport';
import { useBack } from '../../common/routing';
import FileStep from './FileStep';
import { FinishedStep, RunningStep } from './RunSteps';

export default function RosterImportScreen() {
  const t = useImportWords();
  const query = useRosterRun();
  return (
    <Page>
      <PageHeader title={t('title')} onBack={useBack()} />
      <QueryView query={query}>
        {(run) => {
          if (run.state === 'running') return <RunningStep run={run} />;
          return run.state === 'done' ? (
            <FinishedStep run={run} />
          ) : (
            <FileStep failure={run.message} />
          );
        }}
      </QueryView>
    </Page>
  );
}
