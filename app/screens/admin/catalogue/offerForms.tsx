import type { Course, Service } from '@kp/contract/api/catalogue';
import { courseBody, serviceBody } from '@kp/contract/api/catalogueRecords';
import { formatYears } from '@kp/contract/rules/ages';
import {
  CATALOGUE_LIMITS as LIMITS,
  COURSE_TOPICS,
  DAY_LENGTHS,
  PLACES,
  PRICE_UNITS,
  SERVICE_TOPICS,
  TEACHING_LANGUAGES,
  type Topic,
} from '@kp/contract/rules/catalogue';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { View } from 'react-native';
import {
  FormChoice,
  FormMoney,
  FormMultiChoice,
  FormSegmented,
  FormToggle,
  FormTranslated,
} from '../../../components/form';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useCatalogueAdminWords } from '../../../i18n/words/catalogueAdmin';
import { useFindingWords } from '../../../i18n/words/catalogueFinding';
import { useTopicWords } from '../../../i18n/words/catalogueTopics';
import { useRecordWords } from '../../../i18n/words/records';
import { useCatalogueWrite } from '../../../queries/catalogueAdmin';
import { TOPIC_LOOKS } from '../../common/catalogue/looks';
import RecordForm from '../records/RecordForm';
import type { BranchFormProps } from './branchForms';

const AGES = Array.from({ length: LIMITS.age / 6 + 1 }, (_, half) => ({
  value: half * 6,
  label: formatYears(half * 6),
}));

const optionsOf = <Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
) => values.map((value) => ({ value, label: labelOf(value) }));

function useTopics(topics: readonly Topic[]) {
  const t = useTopicWords();
  return topics.map((value) => ({ value, label: t(value), ...TOPIC_LOOKS[value] }));
}

export function CourseForm({
  branch,
  kind,
  record,
  onClose,
}: BranchFormProps & { kind: Course['kind']; record?: Course }) {
  const t = useCatalogueAdminWords();
  const words = useCatalogueWords();
  const common = useRecordWords();
  const topics = useTopics(COURSE_TOPICS);
  const create = useCatalogueWrite('POST /courses');
  const update = useCatalogueWrite('PATCH /courses/:id');
  const [clientId] = useState(randomUUID);
  const isProgramme = kind === 'programme';
  return (
    <RecordForm
      wide
      title={record ? common('edit') : t(isProgramme ? 'newProgramme' : 'newCourse')}
      schema={courseBody}
      defaults={
        record ?? {
          clientId,
          kind,
          branchId: branch.id,
          title: {},
          ageMin: 24,
          ageMax: 72,
          topic: 'general',
          places: 'open',
          active: true,
          ...(isProgramme && { dayLength: 'full', languages: ['az'] }),
        }
      }
      onSave={(body) =>
        record
          ? update.mutateAsync({ params: { id: record.id }, body })
          : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      {(form) => (
        <>
          <FormTranslated form={form} name="title" label={t('name')} />
          <View className="flex-row gap-3">
            <View className="flex-1">
              <FormChoice form={form} name="ageMin" label={t('ageFrom')} options={AGES} />
            </View>
            <View className="flex-1">
              <FormChoice
                form={form}
                name="ageMax"
                label={t('ageTo')}
                options={AGES}
                hint={t('ageHint')}
              />
            </View>
          </View>
          <FormMoney
            form={form}
            name="monthlyPrice"
            label={t('monthlyPrice')}
            hint={t('priceHint')}
          />
          {isProgramme ? (
            <FormSegmented
              form={form}
              name="dayLength"
              label={t('dayLength')}
              options={optionsOf(DAY_LENGTHS, words)}
            />
          ) : (
            <FormChoice form={form} name="topic" label={t('topic')} options={topics} />
          )}
          <FormMultiChoice
            form={form}
            name="languages"
            label={words('teachingLanguage')}
            options={optionsOf(TEACHING_LANGUAGES, words)}
          />
          <FormSegmented
            form={form}
            name="places"
            label={words('places')}
            options={optionsOf(PLACES, words)}
          />
          <FormTranslated form={form} name="scheduleText" label={words('schedule')} />
          <FormTranslated form={form} name="included" label={words('included')} />
          <FormTranslated
            form={form}
            name="content"
            label={t('description')}
            multiline
            limit={LIMITS.description}
          />
          <FormToggle form={form} name="active" title={t('visible')} />
        </>
      )}
    </RecordForm>
  );
}

export function ServiceForm({ branch, record, onClose }: BranchFormProps & { record?: Service }) {
  const t = useCatalogueAdminWords();
  const finding = useFindingWords();
  const common = useRecordWords();
  const topics = useTopics(SERVICE_TOPICS);
  const create = useCatalogueWrite('POST /services');
  const update = useCatalogueWrite('PATCH /services/:id');
  const [clientId] = useState(randomUUID);
  return (
    <RecordForm
      wide
      title={record ? common('edit') : t('newService')}
      schema={serviceBody}
      defaults={
        record ?? {
          clientId,
          branchId: branch.id,
          title: {},
          unit: 'month',
          topic: 'general',
          active: true,
        }
      }
      onSave={(body) =>
        record
          ? update.mutateAsync({ params: { id: record.id }, body })
          : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      {(form) => (
        <>
          <FormTranslated form={form} name="title" label={t('name')} />
          <FormMoney form={form} name="price" label={finding('price')} hint={t('priceHint')} />
          <FormSegmented
            form={form}
            name="unit"
            label={t('unit')}
            options={optionsOf(PRICE_UNITS, t)}
          />
          <FormChoice form={form} name="topic" label={t('topic')} options={topics} />
          <FormTranslated
            form={form}
            name="description"
            label={t('description')}
            multiline
            limit={LIMITS.description}
          />
          <FormToggle form={form} name="active" title={t('visible')} />
        </>
      )}
    </RecordForm>
  );
}
