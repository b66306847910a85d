import { MIN_PASSWORD_LENGTH } from '@rentals/engine/schemas/account.js';
import { useTranslation } from 'react-i18next';

import { TextField } from '../index.js';

export function EmailField(props) {
  const { t } = useTranslation('auth');
  return (
    <TextField name="email" variant="email" autoComplete="email" label={t('email')} {...props} />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      name="password"
      variant="password"
      autoComplete="current-password"
      label={t('password')}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      name="newPassword"
      autoComplete="new-password"
      label={t('newPassword')}
      hint={t('passwordHint', { min: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
}

export function CodeField(props) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      name="code"
      variant="integer"
      autoComplete="one-time-code"
      label={t('code')}
      {...props}
    />
  );
}
