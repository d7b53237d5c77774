import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import { useAdminHomeWords } from '../../../i18n/words/adminHome';
import { useChoices } from '../../../queries/choices';
import { useOpenRoute } from '../../common/routing';

type Props = { hasChildren: boolean; hasTeachers: boolean; hasTaughtGroups: boolean };

/** Leads from an empty database to the first recorded day. */
export default function SetUpSteps({ hasChildren, hasTeachers, hasTaughtGroups }: Props) {
  const t = useAdminHomeWords();
  const open = useOpenRoute();
  const hasBranch = useChoices().branches.length > 0;
  const steps = [
    { name: 'addBranch', done: hasBranch, screen: 'CatalogueAdmin', icon: 'home-city' },
    { name: 'addChildren', done: hasChildren, screen: 'RosterImport', icon: 'file-table' },
    { name: 'addTeachers', done: hasTeachers, screen: 'Accounts', icon: 'account-key' },
    {
      name: 'assignTeachers',
      done: hasTaughtGroups,
      screen: 'GroupRecords',
      icon: 'account-group',
    },
  ] as const;
  return (
    <>
      <SectionHeading title={t('setUp')} />
      <RowGroup>
        {steps.map(({ name, done, screen, icon }) => (
          <Row
            key={name}
            title={t(name)}
            subtitle={done ? undefined : t(`${name}Text`)}
            icon={icon}
            hue={done ? 'green' : 'amber'}
            onPress={() => open(screen)}
          >
            {done && <Pill label={t('stepDone')} hue="green" icon="check" />}
          </Row>
        ))}
      </RowGroup>
    </>
  );
}
