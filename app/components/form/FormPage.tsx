import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import Page, { type PageProps } from '../Page';
import PageHeader from '../PageHeader';
import { confirmDiscard } from './confirmDiscard';
import type { SavingProps } from './FormSheet';
import SubmitButton from './SubmitButton';

type Props<Input extends FieldValues, Output> = SavingProps<Input, Output> &
  Pick<PageProps, 'children' | 'width'> & {
    title: string;
    eyebrow?: string;
    right?: ReactNode;
  };

/** A screen that is one form. Going back asks before dropping what was typed. */
export default function FormPage<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  queues,
  children,
  width,
  ...header
}: Props<Input, Output>) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  // A ref, because `onSubmit` may leave the screen before the next render.
  const saving = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (saving.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  const handleSave = () =>
    form.submit(async (values) => {
      saving.current = true;
      try {
        await onSubmit(values);
        form.reset(form.getValues());
      } finally {
        saving.current = false;
      }
    })();
  return (
    <Page
      width={width}
      footer={<SubmitButton form={form} label={submitLabel} queues={queues} onPress={handleSave} />}
    >
      <PageHeader {...header} onBack={() => navigation.goBack()} />
      {children}
    </Page>
  );
}
