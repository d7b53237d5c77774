import type { Branch } from '@kp/contract/api/catalogue';
import { branchBody, closedDaysBody } from '@kp/contract/api/catalogueRecords';
import { CATALOGUE_LIMITS } from '@kp/contract/rules/catalogue';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FormCheckbox, FormDate, FormText, FormTranslated } from '../../../components/form';
import { useCatalogueAdminWords } from '../../../i18n/words/catalogueAdmin';
import { useFindingWords } from '../../../i18n/words/catalogueFinding';
import { useCatalogueWrite } from '../../../queries/catalogueAdmin';
import RecordForm from '../records/RecordForm';
import { useBranches } from '../records/useBranches';
import LinkFields, { linkLines } from './LinkFields';

export type BranchFormProps = { branch: Branch; onClose: () => void };

const details = branchBody.pick({
  name: true,
  district: true,
  address: true,
  phone: true,
  description: true,
});
const links = branchBody.pick({ links: true });

export function DetailsForm({
  branch,
  onClose,
}: Omit<BranchFormProps, 'branch'> & { branch?: Branch }) {
  const t = useCatalogueAdminWords();
  const finding = useFindingWords();
  const navigation = useNavigation();
  const create = useCatalogueWrite('POST /branches');
  const update = useCatalogueWrite('PATCH /branches/:id');
  const [clientId] = useState(randomUUID);
  return (
    <RecordForm
      wide
      title={t(branch ? 'details' : 'newBranch')}
      schema={details}
      defaults={branch ?? { name: {}, district: {}, description: {}, address: '', phone: '' }}
      onClose={onClose}
      onSave={async (body) => {
        if (branch) return update.mutateAsync({ params: { id: branch.id }, body });
        const { id } = await create.mutateAsync({ body: { ...body, clientId } });
        navigation.navigate('BranchAdmin', { id });
      }}
    >
      {(form) => (
        <>
          <FormTranslated form={form} name="name" label={t('name')} />
          <FormTranslated form={form} name="district" label={finding('district')} />
          <FormText form={form} name="address" label={t('address')} />
          <FormText form={form} name="phone" label={t('phone')} kind="phone" />
          <FormTranslated
            form={form}
            name="description"
            label={t('description')}
            multiline
            limit={CATALOGUE_LIMITS.description}
          />
        </>
      )}
    </RecordForm>
  );
}

export function LinksForm({ branch, onClose }: BranchFormProps) {
  const t = useCatalogueAdminWords();
  const update = useCatalogueWrite('PATCH /branches/:id');
  return (
    <RecordForm
      title={t('links')}
      subtitle={t('linksHint')}
      schema={links}
      defaults={{ links: linkLines(branch.links) }}
      onSave={(body) => update.mutateAsync({ params: { id: branch.id }, body })}
      onClose={onClose}
    >
      {(form) => <LinkFields form={form} />}
    </RecordForm>
  );
}

export function ClosedDaysForm({ branch, onClose }: BranchFormProps) {
  const t = useCatalogueAdminWords();
  const close = useCatalogueWrite('POST /branches/:id/closed-days');
  const { several } = useBranches();
  return (
    <RecordForm
      wide
      title={t('addClosedDays')}
      schema={closedDaysBody}
      defaults={{ from: '', to: '', reason: {}, everyBranch: false }}
      onSave={(body) => close.mutateAsync({ params: { id: branch.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <FormDate form={form} name="from" label={t('firstDay')} />
          <FormDate form={form} name="to" label={t('lastDay')} hint={t('lastDayHint')} />
          <FormTranslated form={form} name="reason" label={t('reason')} />
          {several && <FormCheckbox form={form} name="everyBranch" title={t('everyBranch')} />}
        </>
      )}
    </RecordForm>
  );
}
