import Segmented, { type SegmentedProps } from '../Segmented';
import Field, { type FieldProps } from './Field';

export default function SegmentedField<Value extends string | number>({
  error,
  hint,
  ...segmented
}: FieldProps & SegmentedProps<Value>) {
  return (
    <Field label={segmented.label} error={error} hint={hint}>
      <Segmented {...segmented} />
    </Field>
  );
}
