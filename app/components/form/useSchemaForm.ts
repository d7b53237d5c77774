import { describeIssues } from '@kp/contract/problems/issues';
import { useRef, useState } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { currentLanguage } from '../../i18n';
import { useKitWords } from '../../i18n/words/kit';
import { parseTyped } from './parseTyped';

export type SchemaForm<Input extends FieldValues, Output = unknown> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  /** Wraps a save: checks first, ignores a second tap, and shows whatever the save throws. */
  submit: (save: (values: Output) => unknown) => () => Promise<void>;
  /** The fields on screen. An error of any other is shown above the button. */
  shown: Set<string>;
};

/** Where an error about the values as a whole is kept. */
const WHOLE_FORM = 'wholeForm';

function resolverOf<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (typed) => {
    const result = parseTyped(schema, typed);
    if (result.success) return { values: result.data, errors: {} };
    const errors: FieldErrors<Input> = {};
    for (const [path, message] of Object.entries(
      describeIssues(result.error.issues, currentLanguage()),
    )) {
      set(errors, path || WHOLE_FORM, { type: 'schema', message });
    }
    return { values: {}, errors };
  };
}

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaults: NoInfer<DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: resolverOf(schema),
    defaultValues: defaults,
  });
  const [shown] = useState(() => new Set<string>());
  const saving = useRef(false);

  const showFailure = (failure: unknown) => {
    const { message, fields } = (failure ?? {}) as {
      message?: string;
      fields?: Record<string, string>;
    };
    const byField = Object.entries(fields ?? {});
    for (const [path, text] of byField)
      form.setError((path || WHOLE_FORM) as Path<Input>, { message: text });
    if (byField.length === 0)
      form.setError('root', { message: message || useKitWords.t('saveFailed') });
  };

  const submit = (save: (values: Output) => unknown) => async () => {
    if (saving.current) return;
    saving.current = true;
    await form
      .handleSubmit(async (values) => {
        try {
          await save(values);
        } catch (failure) {
          showFailure(failure);
        }
      })()
      .finally(() => {
        saving.current = false;
      });
  };

  return { ...form, submit, shown };
}
