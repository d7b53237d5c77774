import type { accountBody } from '@kp/contract/api/people';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  FormChoice,
  FormMultiChoice,
  FormText,
  FormToggle,
  type SchemaForm,
} from '../../../components/form';
import { usePeopleWords } from '../../../i18n/words/people';
import { useRecordWords } from '../../../i18n/words/records';
import { useMe } from '../../../stores/session';
import { useBranches } from '../records/useBranches';

export function useRoleOptions() {
  const t = usePeopleWords();
  return (['parent', 'teacher', 'admin'] as const).map((value) => ({ value, label: t(value) }));
}

type Props = {
  form: SchemaForm<z.input<typeof accountBody>, z.output<typeof accountBody>>;
  isNew: boolean;
};

export default function AccountFields({ form, isNew }: Props) {
  const t = usePeopleWords();
  const records = useRecordWords();
  const me = useMe();
  const branches = useBranches();
  const roles = useRoleOptions();
  const [role, allBranches] = useWatch({ control: form.control, name: ['role', 'allBranches'] });
  const isAdmin = role === 'admin';
  return (
    <>
      {isNew && <FormChoice form={form} name="role" label={t('role')} options={roles} />}
      <FormText form={form} name="displayName" label={t('fullName')} kind="name" />
      <FormText form={form} name="login" label={t('login')} hint={t('loginHint')} kind="login" />
      {isAdmin && me.allBranches && (
        <FormToggle form={form} name="allBranches" title={records('allBranches')} />
      )}
      {!(isAdmin && allBranches) && (
        <FormMultiChoice
          form={form}
          name="branchIds"
          label={t('branches')}
          options={branches.options}
        />
      )}
    </>
  );
}
