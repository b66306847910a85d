import { zodResolver } from '@hookform/resolvers/zod';
import { parse, Refusal } from '@rentals/engine';
import { useEffect, useRef, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { problemText } from '../i18n/problems.js';
import { useLeaveGuard } from './useLeaveGuard.js';

// Goes through the engine's own `parse`, so a form names the same problem as the server would.
const inOwnWords = (schema) =>
  z.any().transform((values, context) => {
    try {
      return parse(schema, values);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      for (const problem of error.problems) {
        const path = (problem.field || 'wholeForm').split('.');
        context.addIssue({ code: 'custom', path, message: problemText(problem) });
      }
      return z.NEVER;
    }
  });

/**
 * react-hook-form's `useForm` on an engine schema. `form.submit(save)` makes a press handler that
 * checks the values, hands the parsed ones to `save` and shows a refusal where it belongs.
 */
export function useSchemaForm({ schema, defaultValues, guard = true }) {
  const form = useForm({ defaultValues, resolver: zodResolver(inOwnWords(schema)) });
  const [shownFields] = useState(() => new Set());
  const saving = useRef(false);

  useLeaveGuard(guard && form.formState.isDirty, () => saving.current);

  function showRefusal({ problems }) {
    const loose = problems.filter(({ field }) => !shownFields.has(field));
    for (const problem of problems.filter((each) => !loose.includes(each))) {
      form.setError(problem.field, { message: problemText(problem) }, { shouldFocus: true });
    }
    if (loose.length > 0) form.setError('root', { message: loose.map(problemText).join('\n') });
  }

  const submit = (save) => () =>
    form.handleSubmit(async (values) => {
      if (saving.current) return;
      saving.current = true;
      try {
        await save(values);
        form.reset(form.getValues(), { keepValues: true });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        showRefusal(error);
      } finally {
        saving.current = false;
      }
    })();

  /** Runs `close` without the question about unsaved typing, as after deleting the record. */
  function abandon(close) {
    saving.current = true;
    close();
  }

  return { ...form, shownFields, submit, abandon };
}

/** What a control needs to stand for the field `name`. `afterChange` hears each new value. */
export function useField({ control, shownFields }, name, afterChange) {
  const { field, fieldState } = useController({ control, name });

  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);

  return {
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    onBlur: field.onBlur,
    onChange(value) {
      field.onChange(value);
      afterChange?.(value);
    },
  };
}

function listErrors(errors, path = []) {
  if (!errors) return [];
  if (typeof errors.message === 'string') return [{ field: path.join('.'), text: errors.message }];
  return Object.entries(errors).flatMap(([key, inner]) => listErrors(inner, [...path, key]));
}

/** The errors that no field on the screen shows, and whether any field shows one. */
export function useFormProblems({ control, shownFields }) {
  const errors = listErrors(useFormState({ control }).errors);
  const loose = errors.filter(({ field }) => !shownFields.has(field));
  return {
    messages: [...new Set(loose.map(({ text }) => text))],
    fieldsMarked: errors.length > loose.length,
  };
}
