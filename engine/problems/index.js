import { accountProblems } from './account.js';
import { channelsProblems } from './channels.js';
import { inputProblems } from './input.js';
import { invoicesProblems } from './invoices.js';
import { offlineProblems } from './offline.js';
import { photosProblems } from './photos.js';
import { pricingProblems } from './pricing.js';
import { recordProblems } from './records.js';
import { stayProblems } from './stays.js';
import { websiteProblems } from './website.js';

/**
 * Every reason to refuse, by code: its HTTP status (400 if left out), its text per language and,
 * with `kindOf`, the wider code that the error as a whole carries.
 */
export const PROBLEMS = {
  ...inputProblems,
  ...recordProblems,
  ...stayProblems,
  ...pricingProblems,
  ...accountProblems,
  ...channelsProblems,
  ...invoicesProblems,
  ...offlineProblems,
  ...photosProblems,
  ...websiteProblems,
};

export const LANGUAGES = ['en', 'de', 'hr'];

export const problemTexts = (language) =>
  Object.fromEntries(Object.entries(PROBLEMS).map(([code, texts]) => [code, texts[language]]));
