import { Refusal } from '@rentals/engine';

import { i18n } from './index.js';

export const problemText = ({ code, params }) =>
  i18n.t(code, { ...params, ns: 'problems', defaultValue: i18n.t('unexpected') });

export const errorText = (error) =>
  error instanceof Refusal ? error.problems.map(problemText).join('\n') : i18n.t('unexpected');
