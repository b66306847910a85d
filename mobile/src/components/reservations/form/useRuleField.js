import { problemText, useField } from '../../index.js';

/** A form field that shows a broken rule as soon as there is one, before any save. */
export function useRuleField(form, name, problems = []) {
  const field = useField(form, name);
  const problem = problems.find((each) => each.field === name);
  return { ...field, error: problem ? problemText(problem) : field.error };
}
