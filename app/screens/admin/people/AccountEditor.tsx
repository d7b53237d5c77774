import { accountBody, type AccountRecord } from '@kp/contract/api/people';
import type { SignInSlip } from '@kp/contract/api/rosterImport';
import { formatLogin } from '@kp/contract/rules/accounts';
import type { z } from 'zod';
import Banner from '../../../components/Banner';
import { useOffline } from '../../../components/connection';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { usePeopleWords } from '../../../i18n/words/people';
import { usePeopleWrite } from '../../../queries/people';
import { useMe } from '../../../stores/session';
import { attempt } from '../records/attempt';
import RecordForm from '../records/RecordForm';
import type { EditorProps } from '../records/RecordsPage';
import { useBranches } from '../records/useBranches';
import AccountFields from './AccountFields';
import { useIssuedSlip } from './useIssuedSlip';

type ActionsProps = {
  account: AccountRecord;
  onIssued: (slip: SignInSlip) => void;
  onDone: () => void;
};

function AccountActions({ account, onIssued, onDone }: ActionsProps) {
  const t = usePeopleWords();
  const offline = useOffline();
  const isOwn = useMe().id === account.id;
  const update = usePeopleWrite('PATCH /users/:id');
  const issue = usePeopleWrite('POST /users/:id/password');
  const params = { id: account.id };
  const name = account.displayName;
  const setStatus = (status: AccountRecord['status']) => () =>
    update({ params, body: { status } }).then(onDone);
  const handleIssue = () =>
    attempt(
      async () =>
        onIssued({
          ...(await issue({ params })),
          children: account.children.map((child) => child.name),
        }),
      {
        title: t('issueTitle'),
        message: t('issueText', { name }),
        confirmLabel: t('issuePassword'),
        icon: 'key',
      },
    );
  const handleDisable = () =>
    attempt(setStatus('disabled'), {
      title: t('disableTitle'),
      message: t('disableText', { name }),
      confirmLabel: t('disable'),
      icon: 'account-off',
      danger: true,
    });
  if (isOwn) return null;
  return (
    <RowGroup>
      <Row
        title={t('issuePassword')}
        icon="key"
        hue="cyan"
        disabled={offline}
        onPress={handleIssue}
      />
      {account.status === 'active' ? (
        <Row
          title={t('disable')}
          icon="account-off"
          danger
          disabled={offline}
          onPress={handleDisable}
        />
      ) : (
        <Row
          title={t('enable')}
          icon="account-check"
          hue="green"
          disabled={offline}
          onPress={() => attempt(setStatus('active'))}
        />
      )}
    </RowGroup>
  );
}

export default function AccountEditor({ record, onClose }: EditorProps<AccountRecord>) {
  const t = usePeopleWords();
  const { defaultId } = useBranches();
  const create = usePeopleWrite('POST /users');
  const update = usePeopleWrite('PATCH /users/:id');
  const { slipSheet, showSlip, closeUnlessIssued } = useIssuedSlip(onClose);
  if (slipSheet) return slipSheet;
  if (record && !record.manageable) {
    return (
      <Sheet
        visible
        title={record.displayName}
        subtitle={formatLogin(record.login)}
        onClose={onClose}
      >
        <Banner text={t('notManageable')} />
      </Sheet>
    );
  }
  const handleSave = async (body: z.output<typeof accountBody>) => {
    if (record) await update({ params: { id: record.id }, body });
    else showSlip({ ...(await create({ body })), children: [] });
  };
  return (
    <RecordForm
      title={record?.displayName ?? t('newAccount')}
      subtitle={record && t(record.role)}
      schema={accountBody}
      defaults={{
        role: record?.role ?? 'parent',
        displayName: record?.displayName ?? '',
        login: formatLogin(record?.login ?? ''),
        allBranches: record?.allBranches ?? false,
        branchIds: record?.branchIds ?? (defaultId ? [defaultId] : []),
      }}
      onSave={handleSave}
      onClose={closeUnlessIssued}
    >
      {(form) => (
        <>
          <AccountFields form={form} isNew={!record} />
          {record && <AccountActions account={record} onIssued={showSlip} onDone={onClose} />}
        </>
      )}
    </RecordForm>
  );
}
