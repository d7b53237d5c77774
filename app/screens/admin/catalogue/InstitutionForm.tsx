import type { Institution } from '@kp/contract/api/catalogue';
import { institutionBody } from '@kp/contract/api/catalogueRecords';
import { CATALOGUE_LIMITS } from '@kp/contract/rules/catalogue';
import { FormText, FormTranslated } from '../../../components/form';
import { useCatalogueAdminWords } from '../../../i18n/words/catalogueAdmin';
import { useCatalogueWrite } from '../../../queries/catalogueAdmin';
import RecordForm from '../records/RecordForm';
import LinkFields, { linkLines } from './LinkFields';

export default function InstitutionForm({
  record,
  onClose,
}: {
  record: Institution;
  onClose: () => void;
}) {
  const t = useCatalogueAdminWords();
  const save = useCatalogueWrite('PUT /institution');
  return (
    <RecordForm
      wide
      title={t('institution')}
      schema={institutionBody}
      defaults={{ ...record, links: linkLines(record.links) }}
      onSave={(body) => save.mutateAsync({ body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <FormTranslated form={form} name="name" label={t('name')} />
          <FormTranslated
            form={form}
            name="about"
            label={t('description')}
            multiline
            limit={CATALOGUE_LIMITS.description}
          />
          <FormText form={form} name="phone" label={t('phone')} kind="phone" />
          <LinkFields form={form} />
        </>
      )}
    </RecordForm>
  );
}
