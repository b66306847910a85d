import { FILLER } from './alphabet.js';
import { judgeChecks } from './checks.js';
import { birthDateFrom, expiryFrom } from './dates.js';

export const FIELDS = [
  'lastName',
  'firstName',
  'docNumber',
  'nationality',
  'birthDate',
  'docExpiry',
];
const CHECKED_FIELDS = ['docNumber', 'birthDate', 'docExpiry'];

/** Where each name lies. The surname's span takes in the two fillers that end it. */
export function nameSpans(layout, text) {
  if (!layout.names) return { lastName: layout.lastName, firstName: layout.firstName };
  const [start, end] = layout.names;
  const gap = text.slice(start, end).indexOf(FILLER + FILLER);
  const split = gap < 0 ? end : start + gap + 2;
  return { lastName: [start, split], firstName: [split, end] };
}

function docTypeOf({ format }, text) {
  if (text[0] === 'P') return 'passport';
  return format !== 'TD3' && 'IAC'.includes(text[0]) ? 'idCard' : 'other';
}

function doubtsOf(layout, text, fields, checks) {
  const failed = checks.filter((check) => !check.passes).map((check) => check.field);
  // When only the overall digit fails, the fault may be in any field that it covers.
  const doubts = failed.join() === 'composite' ? [...CHECKED_FIELDS] : failed;
  for (const field of ['lastName', 'docNumber', 'nationality', 'birthDate', 'docExpiry']) {
    if (!fields[field]) doubts.push(field);
  }
  for (const [field, [, end]] of Object.entries(nameSpans(layout, text))) {
    const mayBeCutShort = text[end - 1] !== FILLER;
    if (mayBeCutShort || /\d/.test(fields[field])) doubts.push(field);
  }
  if (/\d/.test(fields.nationality)) doubts.push('nationality');
  return doubts.filter((field) => field !== 'docExpiry' || layout.docExpiry);
}

/** The result for a zone's text. `unsure` names the fields whose characters were hard to read. */
export function interpret(layout, text, today, unsure = []) {
  const printed = (span) => text.slice(...span);
  const words = (span) => printed(span).replace(/<+/g, ' ').trim();
  const checks = judgeChecks(layout, text);
  const names = nameSpans(layout, text);
  const country = printed(layout.nationality).replace(/</g, '');
  const number = checks[0].covered.map((at) => text[at]).join('');
  const fields = {
    lastName: words(names.lastName),
    firstName: words(names.firstName),
    docNumber: number.replace(/</g, ''),
    nationality: country === 'D' ? 'DEU' : country,
    birthDate: birthDateFrom(printed(layout.birthDate), today),
    docExpiry: layout.docExpiry ? expiryFrom(printed(layout.docExpiry), today) : null,
  };
  const doubts = [...unsure, ...doubtsOf(layout, text, fields, checks)];
  return {
    format: layout.format,
    docType: docTypeOf(layout, text),
    ...fields,
    checksValid: checks.every((check) => check.passes),
    doubtful: FIELDS.filter((field) => doubts.includes(field)),
  };
}
