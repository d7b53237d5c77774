import type { ChildRecord } from '@kp/contract/api/people';
import { formatLogin } from '@kp/contract/rules/accounts';
import { formatRelation } from '@kp/contract/rules/relations';
import { useState, type ReactNode } from 'react';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import ChoiceSheet from '../../../components/ChoiceSheet';
import { useOffline } from '../../../components/connection';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import { useLanguage } from '../../../i18n';
import { usePeopleWords } from '../../../i18n/words/people';
import { usePeopleWrite } from '../../../queries/people';
import { queryClient, routeQuery } from '../../../queries/routes';
import { attempt } from '../records/attempt';
import AccountEditor from './AccountEditor';
import { NewParentForm, ParentPicker, RelationForm } from './ParentLinkForms';

type Parent = ChildRecord['parents'][number];

export default function ChildParents({ child }: { child: ChildRecord }) {
  const t = usePeopleWords();
  const language = useLanguage();
  const offline = useOffline();
  const unlink = usePeopleWrite('DELETE /children/:id/parents/:userId');
  const [chosen, setChosen] = useState<Parent>();
  const [sheet, setSheet] = useState<ReactNode>();
  const shared = { child, onClose: () => setSheet(undefined) };

  const actions = {
    account: ({ id }: Parent) =>
      attempt(async () => {
        const account = await queryClient.fetchQuery(
          routeQuery('GET /users/:id', { params: { id } }, { staleTime: 0 }),
        );
        setSheet(<AccountEditor record={account} onClose={shared.onClose} />);
      }),
    relation: (parent: Parent) => setSheet(<RelationForm {...shared} parent={parent} />),
    unlink: (parent: Parent) =>
      attempt(() => unlink({ params: { id: child.id, userId: parent.id } }), {
        title: t('unlinkTitle'),
        message: t('unlinkText', { name: parent.displayName }),
        confirmLabel: t('unlink'),
        icon: 'link-off',
        danger: true,
      }),
  };
  const handleLink = () =>
    setSheet(
      <ParentPicker
        onChoose={actions.relation}
        onNew={() => setSheet(<NewParentForm {...shared} />)}
        onClose={shared.onClose}
      />,
    );

  return (
    <>
      <SectionHeading title={t('parents')} />
      {child.parents.length > 0 && (
        <RowGroup>
          {child.parents.map((parent) => (
            <Row
              key={parent.id}
              leading={<Avatar name={parent.displayName} />}
              title={parent.displayName}
              subtitle={`${formatRelation(parent.relation, language)} · ${formatLogin(parent.login)}`}
              onPress={() => setChosen(parent)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        label={t('linkParent')}
        icon="account-plus"
        variant={child.parents.length > 0 ? 'secondary' : 'primary'}
        disabled={offline}
        onPress={handleLink}
      />
      {chosen && (
        <ChoiceSheet<keyof typeof actions>
          visible
          title={chosen.displayName}
          options={[
            { value: 'account', label: t('openAccount'), icon: 'account-key', hue: 'cyan' },
            { value: 'relation', label: t('changeRelation'), icon: 'pencil', hue: 'amber' },
            { value: 'unlink', label: t('unlink'), icon: 'link-off', hue: 'red' },
          ]}
          onChoose={(action) => actions[action](chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
      {sheet}
    </>
  );
}
