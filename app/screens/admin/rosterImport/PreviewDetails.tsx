import type { RosterFinding, RosterPreview } from '@kp/contract/api/rosterImport';
import { formatLogin } from '@kp/contract/rules/accounts';
import Pill from '../../../components/Pill';
import { useFormat } from '../../../i18n';
import { useImportWords } from '../../../i18n/words/rosterImport';
import { useBranches } from '../records/useBranches';
import GrowingRows from './GrowingRows';

const joined = (...parts: (string | null)[]) => parts.filter(Boolean).join(' · ');

export default function PreviewDetails({ preview }: { preview: RosterPreview }) {
  const t = useImportWords();
  const format = useFormat();
  const { nameOf } = useBranches();
  const findingRow = (hue: 'red' | 'amber') => (finding: RosterFinding) => ({
    title: joined(t('row', { row: finding.row }), finding.column),
    subtitle: finding.message,
    icon: 'alert' as const,
    hue,
  });
  return (
    <>
      <GrowingRows title={t('problems')} items={preview.problems} rowOf={findingRow('red')} />
      <GrowingRows title={t('warnings')} items={preview.warnings} rowOf={findingRow('amber')} />
      <GrowingRows
        title={t('asRead')}
        items={preview.children}
        rowOf={(child) => ({
          title: child.name,
          subtitle: [
            joined(format.dayWithYear(child.birthDate), nameOf(child.branchId)),
            joined(child.group, child.monthlyFee && format.money(child.monthlyFee)),
            ...child.parents.map(({ name, login }) => joined(name, formatLogin(login))),
          ]
            .filter(Boolean)
            .join('\n'),
          children: [
            child.known && <Pill key="known" label={t('known')} />,
            child.allergies !== '' && (
              <Pill key="allergies" label={child.allergies} hue="red" icon="alert" />
            ),
          ],
        })}
      />
    </>
  );
}
