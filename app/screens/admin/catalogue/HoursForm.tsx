import { branchBody } from '@kp/contract/api/catalogueRecords';
import { USUAL_HOURS } from '@kp/contract/rules/openingHours';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import Button from '../../../components/Button';
import { FormTime, type SchemaForm } from '../../../components/form';
import ToggleRow from '../../../components/ToggleRow';
import { useFormat } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useCatalogueAdminWords } from '../../../i18n/words/catalogueAdmin';
import { useCatalogueWrite } from '../../../queries/catalogueAdmin';
import RecordForm from '../records/RecordForm';
import type { BranchFormProps } from './branchForms';

const schema = branchBody.pick({ hours: true }).required();

function Week({ form }: { form: SchemaForm<z.input<typeof schema>, z.output<typeof schema>> }) {
  const t = useCatalogueAdminWords();
  const words = useCatalogueWords();
  const format = useFormat();
  const week = useWatch({ control: form.control, name: 'hours' });
  const usual = week.find(Boolean) ?? USUAL_HOURS[0] ?? null;
  const change = (weekday: number, hours: typeof usual) =>
    form.setValue(`hours.${weekday}`, hours && { ...hours }, { shouldDirty: true });
  return week.map((hours, weekday) => {
    const day = format.capitalise(format.weekday(weekday));
    return (
      <View key={weekday} className="gap-1">
        <ToggleRow
          title={day}
          subtitle={hours ? undefined : words('closed')}
          value={Boolean(hours)}
          onChange={(open) => change(weekday, open ? usual : null)}
        />
        {hours && (
          <View className="flex-row gap-3">
            {(['opens', 'closes'] as const).map((end) => (
              <View key={end} className="flex-1">
                <FormTime
                  form={form}
                  name={`hours.${weekday}.${end}`}
                  label={t(end)}
                  spokenLabel={t(`${end}On`, { day })}
                />
              </View>
            ))}
          </View>
        )}
        {hours && weekday === 0 && (
          <Button
            compact
            variant="ghost"
            hue="cyan"
            label={t('copyMonday')}
            onPress={() => week.forEach((other, index) => other && change(index, hours))}
          />
        )}
      </View>
    );
  });
}

export default function HoursForm({ branch, onClose }: BranchFormProps) {
  const words = useCatalogueWords();
  const update = useCatalogueWrite('PATCH /branches/:id');
  return (
    <RecordForm
      title={words('hours')}
      schema={schema}
      defaults={{ hours: branch.hours }}
      onSave={(body) => update.mutateAsync({ params: { id: branch.id }, body })}
      onClose={onClose}
    >
      {(form) => <Week form={form} />}
    </RecordForm>
  );
}
