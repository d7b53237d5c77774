import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import CheckboxRow from '../CheckboxRow';
import DateField from '../fields/DateField';
import MoneyField from '../fields/MoneyField';
import MultiSelectField from '../fields/MultiSelectField';
import NumberField from '../fields/NumberField';
import SegmentedField from '../fields/SegmentedField';
import SelectField from '../fields/SelectField';
import TextField from '../fields/TextField';
import TimeField from '../fields/TimeField';
import TranslatedField from '../fields/TranslatedField';
import ToggleRow from '../ToggleRow';
import { useField, type Binding } from './useField';

export { default as FormPage } from './FormPage';
export { default as FormSheet } from './FormSheet';
export { default as SubmitButton } from './SubmitButton';
export { useField };
export { useSchemaForm, type SchemaForm } from './useSchemaForm';
type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

/** Turns a plain field into one that takes `form` and `name` for its value and error. */
function bind<Props extends object>(Plain: (props: Props) => ReactNode, blank?: unknown) {
  return function BoundField<Input extends FieldValues, Output>({
    form,
    name,
    ...rest
  }: Binding<Input, Output> & Bound<Props>) {
    const field = useField(form, name);
    return <Plain {...({ ...rest, ...field, value: field.value ?? blank } as Props)} />;
  };
}

export const FormText = bind(TextField, '');
export const FormNumber = bind(NumberField);
export const FormMoney = bind(MoneyField);
export const FormDate = bind(DateField);
export const FormTime = bind(TimeField);
export const FormChoice = bind(SelectField<string | number>);
export const FormMultiChoice = bind(MultiSelectField<string | number>, []);
export const FormSegmented = bind(SegmentedField<string | number>);
export const FormTranslated = bind(TranslatedField);
export const FormToggle = bind(ToggleRow, false);
export const FormCheckbox = bind(CheckboxRow, false);
