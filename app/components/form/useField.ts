import { useEffect } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

export type FormOf<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  shown: Set<string>;
};

export type Binding<Input extends FieldValues, Output> = {
  form: FormOf<Input, Output>;
  name: NoInfer<Path<Input>>;
};

/** Every message in a tree of errors, with its dotted path. */
export function listErrors(
  errors: unknown,
  path: string[] = [],
): { path: string; message: string }[] {
  if (!errors || typeof errors !== 'object') return [];
  if ('message' in errors && typeof errors.message === 'string')
    return [{ path: path.join('.'), message: errors.message }];
  return Object.entries(errors).flatMap(([key, inner]) =>
    key === 'ref' ? [] : listErrors(inner, [...path, key]),
  );
}

/** Binds any control that takes `value`, `onChange` and `error`. */
export function useField<Input extends FieldValues, Output>(
  { control, shown }: FormOf<Input, Output>,
  name: NoInfer<Path<Input>>,
) {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);
  return {
    value: field.value,
    onChange: field.onChange,
    error: listErrors(fieldState.error)[0]?.message,
  };
}
