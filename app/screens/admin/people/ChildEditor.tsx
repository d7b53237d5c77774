import { childBody, type ChildRecord } from '@kp/contract/api/people';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { z } from 'zod';
import { FormChoice, FormDate, FormText } from '../../../components/form';
import { usePeopleWords } from '../../../i18n/words/people';
import { useRecordWords } from '../../../i18n/words/records';
import { usePeopleWrite } from '../../../queries/people';
import RecordForm from '../records/RecordForm';
import type { EditorProps } from '../records/RecordsPage';
import { useBranches } from '../records/useBranches';

export default function ChildEditor({ record, onClose }: EditorProps<ChildRecord>) {
  const t = usePeopleWords();
  const records = useRecordWords();
  const navigation = useNavigation();
  const branches = useBranches();
  const create = usePeopleWrite('POST /children');
  const update = usePeopleWrite('PATCH /children/:id');
  const [clientId] = useState(randomUUID);
  const handleSave = async (body: z.output<typeof childBody>) => {
    if (record) await update({ params: { id: record.id }, body });
    else
      navigation.navigate('ChildRecord', {
        childId: (await create({ body: { ...body, clientId } })).id,
      });
  };
  return (
    <RecordForm
      title={record ? records('child') : t('newChild')}
      schema={childBody}
      defaults={
        record ?? {
          firstName: '',
          lastName: '',
          birthDate: '',
          branchId: branches.defaultId,
          allergies: '',
        }
      }
      onSave={handleSave}
      onClose={onClose}
    >
      {(form) => (
        <>
          <FormText form={form} name="firstName" label={t('firstName')} kind="name" />
          <FormText form={form} name="lastName" label={t('lastName')} kind="name" />
          <FormDate form={form} name="birthDate" label={t('birthDate')} />
          <FormChoice
            form={form}
            name="branchId"
            label={records('branch')}
            options={branches.options}
            hint={record && branches.several ? t('branchChangeHint') : undefined}
          />
          <FormText form={form} name="allergies" label={t('allergies')} hint={t('allergiesHint')} />
        </>
      )}
    </RecordForm>
  );
}
