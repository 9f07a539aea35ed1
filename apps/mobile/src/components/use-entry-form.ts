import { attempt } from '@tallyslip/core';
import { useForm, useStore } from '@tanstack/react-form';
import { dequal } from 'dequal';
import { useState } from 'react';
import { mixed, object, ValidationError } from 'yup';

/** A field's rule is the core function that parses it, so each rule is declared once. */
export type Rules<Values> = { [Name in keyof Values]?: (values: Values) => unknown };

type Errors<Values> = { [Name in keyof Values]?: string };
type TextName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values];

function errorsOf<Values extends object>(rules: Rules<Values>, values: Values): Errors<Values> {
  const fields = (Object.keys(rules) as (keyof Values)[]).map((name) => [
    name,
    mixed().test((_value, { createError }) => {
      const { error } = attempt(() => rules[name]?.(values));
      // As a function, since yup would fill in any "${…}" that the typed text brings along.
      return error === undefined || createError({ message: () => error });
    }),
  ]);
  try {
    object(Object.fromEntries(fields)).validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

export interface EntryForm<Values> {
  values: Values;
  /** Every rule that fails now, whether or not its field shows that yet. */
  errors: Errors<Values>;
  /** A field's error, once it has been typed in or saving has been tried. */
  shownError(name: keyof Values): string | undefined;
  isDirty: boolean;
  isSubmitting: boolean;
  set(changes: Partial<Values>): void;
  /** The props that bind a text field to a value. */
  field(name: TextName<Values>): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
  };
  /** Runs `save` if every rule holds, and never twice at once. */
  submit(save: (values: Values) => Promise<void>): void;
  reset(): void;
}

export function useEntryForm<Values extends object>(
  initial: Values,
  rules: Rules<Values>,
): EntryForm<Values> {
  const [defaultValues] = useState(initial);
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onSubmit: ({ value }) => Object.values(errorsOf(rules, value))[0] },
    onSubmitMeta: { save: async (_values: Values) => {} },
    onSubmit: ({ value, meta }) => meta.save(value),
  });
  const { values, isSubmitting, submissionAttempts } = useStore(form.store, (state) => state);
  const errors = errorsOf(rules, values);

  const set = (changes: Partial<Values>) => {
    for (const [name, value] of Object.entries(changes)) form.setFieldValue(name, value as never);
  };
  const shownError = (name: keyof Values) => {
    const typedIn = values[name] !== '' && !dequal(values[name], defaultValues[name]);
    return typedIn || submissionAttempts > 0 ? errors[name] : undefined;
  };

  return {
    values,
    errors,
    shownError,
    isDirty: !dequal(values, defaultValues),
    isSubmitting,
    set,
    field: (name) => ({
      value: values[name] as string,
      error: shownError(name),
      onChangeText: (text) => set({ [name]: text } as Partial<Values>),
    }),
    submit: (save) => void (form.state.isSubmitting || form.handleSubmit({ save })),
    reset: () => form.reset(),
  };
}
