import { useFormState, type FieldValues } from 'react-hook-form';
import { modalGone } from '../modalGone';
import Sheet, { type SheetProps } from '../Sheet';
import { confirmDiscard } from './confirmDiscard';
import SubmitButton from './SubmitButton';
import type { SchemaForm } from './useSchemaForm';

export type SavingProps<Input extends FieldValues, Output> = {
  form: SchemaForm<Input, Output>;
  /** Whatever it throws is shown in the form. */
  onSubmit: (values: Output) => unknown;
  submitLabel?: string;
  queues?: boolean;
};

/** Closes and empties itself after a save, and asks before dropping what was typed. */
export default function FormSheet<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  queues,
  onClose,
  footer,
  ...sheet
}: SheetProps & SavingProps<Input, Output>) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const finish = () => {
    form.reset();
    onClose();
  };
  const handleClose = async () => {
    if (isSubmitting) return;
    if (isDirty) {
      if (!(await confirmDiscard())) return;
      await modalGone();
    }
    finish();
  };
  const handleSave = form.submit(async (values) => {
    await onSubmit(values);
    finish();
  });
  return (
    <Sheet
      {...sheet}
      onClose={handleClose}
      footer={
        <>
          <SubmitButton form={form} label={submitLabel} queues={queues} onPress={handleSave} />
          {footer}
        </>
      }
    />
  );
}
