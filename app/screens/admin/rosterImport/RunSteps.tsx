import type { RosterRun } from '@kp/contract/api/rosterImport';
import { formatLogin } from '@kp/contract/rules/accounts';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { useKitWords } from '../../../i18n/words/kit';
import { useImportWords } from '../../../i18n/words/rosterImport';
import { useForgetImport } from '../../../queries/rosterImport';
import { useBack } from '../../common/routing';
import { printSlips } from '../people/printSlips';
import { attempt } from '../records/attempt';
import CountsCard from './CountsCard';
import GrowingRows from './GrowingRows';

export function RunningStep({ run }: { run: RosterRun }) {
  const t = useImportWords();
  const label = t('running', { percent: Math.floor(run.progress * 100) });
  return (
    <Card>
      <Text variant="subheading">{label}</Text>
      <ProgressBar label={label} value={run.progress} hue="cyan" />
      <Text variant="caption">{t('runningText')}</Text>
    </Card>
  );
}

export function FinishedStep({ run: { counts, slips = [] } }: { run: RosterRun }) {
  const t = useImportWords();
  const kit = useKitWords();
  const back = useBack();
  const forget = useForgetImport();
  const hasSlips = slips.length > 0;
  const handleDone = () =>
    attempt(
      () => forget.mutateAsync({}).then(back),
      hasSlips
        ? {
            title: t('forgetTitle'),
            message: t('forgetText'),
            confirmLabel: kit('done'),
            icon: 'printer',
          }
        : undefined,
    );
  return (
    <>
      {counts && <CountsCard done title={t('finished')} counts={counts} />}
      {hasSlips && (
        <>
          <Banner text={t('slipsText')} />
          <Button
            label={t('printSlips')}
            icon="printer"
            onPress={() => attempt(() => printSlips(slips))}
          />
        </>
      )}
      <Button
        label={kit('done')}
        variant="secondary"
        busy={forget.isPending}
        onPress={handleDone}
      />
      <GrowingRows
        title={t('slips')}
        items={slips}
        rowOf={(slip) => ({
          title: slip.displayName,
          subtitle: [formatLogin(slip.login), ...slip.children].join('\n'),
          trailing: (
            <Text variant="label" selectable testID="slip-temporary">
              {slip.temporaryPassword}
            </Text>
          ),
        })}
      />
    </>
  );
}
