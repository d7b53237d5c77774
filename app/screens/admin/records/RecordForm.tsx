import type { ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { FormSheet, useSchemaForm, type SchemaForm } from '../../../components/form';
import { toast } from '../../../components/overlays';
import type { SheetProps } from '../../../components/Sheet';
import { useRecordWords } from '../../../i18n/words/records';

type Props<Input extends FieldValues, Output> = Omit<SheetProps, 'visible' | 'children'> & {
  schema: z.ZodType<Output, Input>;
  defaults: NoInfer<DefaultValues<Input>>;
  onSave: (values: Output) => unknown;
  submitLabel?: string;
  children: (form: SchemaForm<Input, Output>) => ReactNode;
};

/** A record's form in a sheet, open for as long as it is mounted. */
export default function RecordForm<Input extends FieldValues, Output>({
  schema,
  defaults,
  onSave,
  children,
  ...sheet
}: Props<Input, Output>) {
  const t = useRecordWords();
  const form = useSchemaForm(schema, defaults);
  const handleSubmit = async (values: Output) => {
    await onSave(values);
    toast(t('saved'));
  };
  return (
    <FormSheet {...sheet} visible form={form} onSubmit={handleSubmit}>
      {children(form)}
    </FormSheet>
  );
}
