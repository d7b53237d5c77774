import { groupBody, type GroupRecord } from '@kp/contract/api/people';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  FormChoice,
  FormMultiChoice,
  FormText,
  FormToggle,
  type SchemaForm,
} from '../../../components/form';
import { useFormat } from '../../../i18n';
import { usePeopleWords } from '../../../i18n/words/people';
import { useRecordWords } from '../../../i18n/words/records';
import { useChoices } from '../../../queries/choices';
import { usePeopleWrite } from '../../../queries/people';
import RecordForm from '../records/RecordForm';
import type { EditorProps } from '../records/RecordsPage';
import { useBranches } from '../records/useBranches';

type FieldsProps = {
  form: SchemaForm<z.input<typeof groupBody>, z.output<typeof groupBody>>;
  record?: GroupRecord;
};

function GroupFields({ form, record }: FieldsProps) {
  const t = usePeopleWords();
  const records = useRecordWords();
  const format = useFormat();
  const branches = useBranches();
  const choices = useChoices();
  const branchId = useWatch({ control: form.control, name: 'branchId' });
  const { resetField } = form;
  useEffect(() => {
    resetField('programmeId');
    resetField('teacherIds');
  }, [branchId, resetField]);
  const programmes = choices.courses
    .filter((course) => course.kind === 'programme' && course.branchId === branchId)
    .map(({ id, title, monthlyFee }) => ({
      value: id,
      label: format.text(title),
      detail: monthlyFee ? format.money(monthlyFee) : undefined,
    }));
  const teachers = choices.teachers.filter(
    ({ id, branchIds }) =>
      branchIds.includes(branchId) && !record?.teachers.some((own) => own.id === id),
  );
  return (
    <>
      <FormText form={form} name="name" label={t('groupName')} kind="name" />
      {!record && (
        <FormChoice
          form={form}
          name="branchId"
          label={records('branch')}
          options={branches.options}
        />
      )}
      <FormMultiChoice
        form={form}
        name="teacherIds"
        label={t('teachers')}
        hint={t('teachersHint')}
        options={[...(record?.teachers ?? []), ...teachers].map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
      />
      <FormChoice
        form={form}
        name="programmeId"
        label={t('programme')}
        hint={t('programmeHint')}
        options={[{ value: '', label: t('noProgramme') }, ...programmes]}
      />
      {record && <FormToggle form={form} name="active" title={t('groupOpen')} />}
    </>
  );
}

export default function GroupEditor({ record, onClose }: EditorProps<GroupRecord>) {
  const t = usePeopleWords();
  const { defaultId, nameOf } = useBranches();
  const create = usePeopleWrite('POST /groups');
  const update = usePeopleWrite('PATCH /groups/:id');
  return (
    <RecordForm
      title={record?.name ?? t('newGroup')}
      subtitle={record && nameOf(record.branchId)}
      schema={groupBody}
      defaults={{
        name: record?.name ?? '',
        branchId: record?.branchId ?? defaultId,
        teacherIds: record?.teachers.map(({ id }) => id) ?? [],
        programmeId: record?.programmeId ?? '',
        active: record?.active ?? true,
      }}
      onSave={(body) => (record ? update({ params: { id: record.id }, body }) : create({ body }))}
      onClose={onClose}
    >
      {(form) => <GroupFields form={form} record={record} />}
    </RecordForm>
  );
}
