import { accountBody, linkBody, type ChildRecord } from '@kp/contract/api/people';
import { formatLogin } from '@kp/contract/rules/accounts';
import { fullName } from '@kp/contract/rules/names';
import { formatRelation, RELATIONS } from '@kp/contract/rules/relations';
import type { z } from 'zod';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import { FormChoice, FormText } from '../../../components/form';
import { useLanguage } from '../../../i18n';
import { usePeopleWords } from '../../../i18n/words/people';
import { usePeopleWrite } from '../../../queries/people';
import { usePagedQuery } from '../../../queries/routes';
import { namesOf } from '../records/namesOf';
import RecordForm from '../records/RecordForm';
import SearchSheet from '../records/SearchSheet';
import { useListSearch } from '../records/useListSearch';
import { useIssuedSlip } from './useIssuedSlip';

type Parent = ChildRecord['parents'][number];
type Props = { child: ChildRecord; onClose: () => void };

function useRelationOptions(current = 'parent') {
  const language = useLanguage();
  return [...new Set([...Object.keys(RELATIONS), current])].map((value) => ({
    value,
    label: formatRelation(value, language),
  }));
}

type PickerProps = { onChoose: (parent: Parent) => void; onNew: () => void; onClose: () => void };

export function ParentPicker({ onChoose, onNew, onClose }: PickerProps) {
  const t = usePeopleWords();
  const search = useListSearch();
  return (
    <SearchSheet
      title={t('linkParent')}
      search={search}
      query={usePagedQuery(
        'GET /users',
        { query: { role: 'parent', status: 'active', search: search.text } },
        search.options,
      )}
      rowOf={({ displayName, login, children }) => ({
        title: displayName,
        subtitle: [formatLogin(login), namesOf(children)].filter(Boolean).join(' · '),
        leading: <Avatar name={displayName} />,
      })}
      footer={<Button label={t('newParent')} icon="plus" onPress={onNew} />}
      onChoose={(account) => onChoose({ ...account, relation: 'parent' })}
      onClose={onClose}
    />
  );
}

export function RelationForm({ child, parent, onClose }: Props & { parent: Parent }) {
  const t = usePeopleWords();
  const link = usePeopleWrite('PUT /children/:id/parents/:userId');
  const options = useRelationOptions(parent.relation);
  return (
    <RecordForm
      title={parent.displayName}
      subtitle={fullName(child)}
      schema={linkBody}
      defaults={{ relation: parent.relation }}
      onSave={(body) => link({ params: { id: child.id, userId: parent.id }, body })}
      onClose={onClose}
    >
      {(form) => <FormChoice form={form} name="relation" label={t('relation')} options={options} />}
    </RecordForm>
  );
}

const newParent = accountBody.pick({ displayName: true, login: true }).extend(linkBody.shape);

export function NewParentForm({ child, onClose }: Props) {
  const t = usePeopleWords();
  const create = usePeopleWrite('POST /users');
  const options = useRelationOptions();
  const { slipSheet, showSlip, closeUnlessIssued } = useIssuedSlip(onClose);
  const handleSave = async ({ relation, ...names }: z.output<typeof newParent>) => {
    const account = await create({
      body: {
        ...names,
        role: 'parent',
        branchIds: [child.branchId],
        link: { childId: child.id, relation },
      },
    });
    showSlip({ ...account, children: [fullName(child)] });
  };
  return (
    slipSheet ?? (
      <RecordForm
        title={t('newParent')}
        subtitle={fullName(child)}
        schema={newParent}
        defaults={{ displayName: '', login: '', relation: 'parent' }}
        onSave={handleSave}
        onClose={closeUnlessIssued}
      >
        {(form) => (
          <>
            <FormText form={form} name="displayName" label={t('fullName')} kind="name" />
            <FormText
              form={form}
              name="login"
              label={t('login')}
              hint={t('loginHint')}
              kind="login"
            />
            <FormChoice form={form} name="relation" label={t('relation')} options={options} />
          </>
        )}
      </RecordForm>
    )
  );
}
