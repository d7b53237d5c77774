import type { Branch } from '@kp/contract/api/catalogue';
import { closedRuns } from '@kp/contract/rules/openingHours';
import { useState } from 'react';
import { useOffline } from '../../../components/connection';
import IconButton from '../../../components/IconButton';
import { confirm } from '../../../components/overlays';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useFormat, useToday } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useCatalogueAdminWords } from '../../../i18n/words/catalogueAdmin';
import { useCatalogueWrite } from '../../../queries/catalogueAdmin';
import { useWording } from '../../common/catalogue/useWording';
import AddHeading from './AddHeading';
import { ClosedDaysForm } from './branchForms';
import { reportFailure } from './reportFailure';

export default function ClosedDaysSection({ branch }: { branch: Branch }) {
  const t = useCatalogueAdminWords();
  const words = useCatalogueWords();
  const format = useFormat();
  const wording = useWording();
  const offline = useOffline();
  const reopen = useCatalogueWrite('DELETE /branches/:id/closed-days/:date');
  const [adding, setAdding] = useState(false);
  const runs = closedRuns(branch.closedDays, useToday());
  const handleReopen = async (run: (typeof runs)[number]) => {
    if (
      await confirm({ title: t('reopenTitle'), message: wording.days(run), icon: 'calendar-check' })
    ) {
      reopen.mutate(
        { params: { id: branch.id, date: run.from }, query: { to: run.to } },
        reportFailure,
      );
    }
  };
  return (
    <>
      <AddHeading
        title={words('closedDays')}
        addLabel={t('addClosedDays')}
        hint={runs.length === 0 && t('noClosedDays')}
        onAdd={() => setAdding(true)}
      />
      {runs.length > 0 && (
        <RowGroup>
          {runs.map((run) => (
            <Row
              key={run.from}
              icon="calendar-remove"
              hue="gray"
              title={wording.days(run)}
              subtitle={format.text(run.reason)}
              action={
                <IconButton
                  icon="close"
                  label={t('reopen', { days: wording.days(run) })}
                  disabled={offline}
                  onPress={() => handleReopen(run)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {adding && <ClosedDaysForm branch={branch} onClose={() => setAdding(false)} />}
    </>
  );
}
