import { Refusal } from '../refusal.js';
import { isBlank } from './fields.js';

const TOO_BIG = { string: 'tooLong', array: 'tooMany' };
const TOO_SMALL = { string: 'tooShort', array: 'tooFew' };

/** Names a zod issue as one of our problems. The issue must hold its `input`. */
function problemFromIssue(issue) {
  if (issue.params?.code) {
    const { code, ...params } = issue.params;
    return { code, params };
  }
  if (isBlank(issue.input)) return { code: 'required' };
  switch (issue.code) {
    case 'too_big':
      return { code: TOO_BIG[issue.origin] ?? 'tooHigh', params: { max: issue.maximum } };
    case 'too_small':
      return { code: TOO_SMALL[issue.origin] ?? 'tooLow', params: { min: issue.minimum } };
    case 'invalid_value':
      return { code: 'notAnOption', params: { options: issue.values.join(', ') } };
    default:
      return { code: 'invalid' };
  }
}

/** Gives the input in its stored form, or refuses it with a problem for each bad field. */
export function parse(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw Refusal.of(
    result.error.issues.map((issue) => ({
      ...problemFromIssue(issue),
      field: issue.path.join('.') || undefined,
    })),
  );
}

/** An update names only some fields: they are laid over the saved record and parsed as a whole. */
export function parseOver(schema, saved, input) {
  const given = Object.entries(input).filter(([, value]) => value !== undefined);
  return parse(schema, { ...saved, ...Object.fromEntries(given) });
}
