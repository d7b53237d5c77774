import type { RosterPreview } from '@kp/contract/api/rosterImport';
import HeroCard from '../../../components/HeroCard';
import { useImportWords } from '../../../i18n/words/rosterImport';

type Props = { counts: RosterPreview['counts']; title: string; subtitle?: string; done?: boolean };

export default function CountsCard({ counts, done, ...titles }: Props) {
  const t = useImportWords();
  return (
    <HeroCard
      {...titles}
      hue={done ? 'green' : 'cyan'}
      icon={done ? 'check-circle' : 'file-table'}
      figures={[
        { icon: 'teddy-bear', value: counts.children, label: t('newChildren') },
        { icon: 'account-key', value: counts.parents, label: t('newParents') },
        { icon: 'account-check', value: counts.known, label: t('known') },
      ]}
    />
  );
}
