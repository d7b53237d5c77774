import type { Role } from '@kp/contract/api/values';
import { formatLogin } from '@kp/contract/rules/accounts';
import { useState } from 'react';
import Avatar from '../../../components/Avatar';
import Chip from '../../../components/Chip';
import Pill from '../../../components/Pill';
import { usePeopleWords } from '../../../i18n/words/people';
import { usePagedQuery } from '../../../queries/routes';
import FilterChip from '../records/FilterChip';
import { namesOf } from '../records/namesOf';
import RecordsPage from '../records/RecordsPage';
import { useBranches } from '../records/useBranches';
import { useListSearch } from '../records/useListSearch';
import AccountEditor from './AccountEditor';
import { useRoleOptions } from './AccountFields';

const ROLE_HUES = { parent: 'amber', teacher: 'indigo', admin: 'cyan' } as const;

export default function AccountsScreen() {
  const t = usePeopleWords();
  const search = useListSearch();
  const { branchId, filter } = useBranches();
  const roles = useRoleOptions();
  const [role, setRole] = useState<Role>();
  const [disabled, setDisabled] = useState(false);
  const query = usePagedQuery(
    'GET /users',
    { query: { search: search.text, branchId, role, status: disabled ? 'disabled' : undefined } },
    search.options,
  );
  return (
    <RecordsPage
      title={t('accounts')}
      query={query}
      search={search}
      filters={
        <>
          <FilterChip
            title={t('role')}
            allLabel={t('allRoles')}
            options={roles}
            value={role}
            onChange={setRole}
          />
          {filter}
          <Chip
            role="checkbox"
            label={t('disabledOnes')}
            selected={disabled}
            onPress={() => setDisabled(!disabled)}
          />
        </>
      }
      columns={[
        { title: t('name'), text: (account) => account.displayName },
        { title: t('role'), text: (account) => t(account.role) },
        { title: t('login'), text: (account) => formatLogin(account.login) },
        {
          title: t('linkedTo'),
          text: ({ children, groups }) => namesOf([...children, ...groups]),
          grow: 2,
        },
      ]}
      leading={(account) => <Avatar name={account.displayName} hue={ROLE_HUES[account.role]} />}
      marks={(account) =>
        account.status === 'disabled' ? (
          <Pill label={t('disabled')} hue="red" icon="account-off" />
        ) : (
          account.mustChangePassword && <Pill label={t('temporary')} icon="key" />
        )
      }
      empty={{ icon: 'account-key', title: t('noAccounts'), text: t('noAccountsText') }}
      addLabel={t('addAccount')}
      Editor={AccountEditor}
    />
  );
}
