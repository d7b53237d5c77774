import { subjectFields, type Subject } from '@kp/contract/api/grades';
import { FormToggle, FormTranslated } from '../../components/form';
import IconSquare from '../../components/IconSquare';
import Pill from '../../components/Pill';
import { useFormat } from '../../i18n';
import { useLearningWords } from '../../i18n/words/learning';
import { useChangeSubject, useCreateSubject, useSubjects } from '../../queries/grades';
import RecordForm from './records/RecordForm';
import RecordsPage, { type EditorProps } from './records/RecordsPage';
import { useListSearch } from './records/useListSearch';

function SubjectEditor({ record, onClose }: EditorProps<Subject>) {
  const t = useLearningWords();
  const create = useCreateSubject();
  const change = useChangeSubject();
  return (
    <RecordForm
      title={t(record ? 'subject' : 'newSubject')}
      schema={subjectFields}
      defaults={{ name: record?.name ?? {}, active: record?.active ?? true }}
      onClose={onClose}
      onSave={(body) =>
        record
          ? change.mutateAsync({ params: { id: record.id }, body })
          : create.mutateAsync({ body })
      }
    >
      {(form) => (
        <>
          <FormTranslated form={form} name="name" label={t('name')} />
          {record && <FormToggle form={form} name="active" title={t('inUse')} />}
        </>
      )}
    </RecordForm>
  );
}

export default function SubjectsScreen() {
  const t = useLearningWords();
  const format = useFormat();
  const search = useListSearch();
  const subjects = useSubjects();
  const data = subjects.data?.filter(({ name }) => search.matches(...Object.values(name)));
  return (
    <RecordsPage<Subject>
      title={t('subjects')}
      query={{ ...subjects, data }}
      search={search}
      columns={[{ title: t('name'), text: ({ name }) => format.text(name) }]}
      leading={() => <IconSquare icon="chart-line" hue="violet" />}
      marks={({ active }) => !active && <Pill hue="gray" label={t('notInUse')} />}
      empty={{ icon: 'chart-line', title: t('noSubjects') }}
      addLabel={t('newSubject')}
      Editor={SubjectEditor}
    />
  );
}
