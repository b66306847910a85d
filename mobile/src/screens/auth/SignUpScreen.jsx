import { signUpSchema } from '@rentals/engine/schemas/account.js';
import { useTranslation } from 'react-i18next';

import { EmailField, NewPasswordField } from '../../components/auth/credentialFields';
import { ServerRow } from '../../components/auth/ServerRow';
import { Card, Screen, SubmitButton, useSchemaForm } from '../../components/index.js';
import { signUp } from '../../store/authActions.js';

export function SignUpScreen() {
  const { t, i18n } = useTranslation('auth');
  const defaultValues = { email: '', password: '', language: i18n.language };
  const form = useSchemaForm({ schema: signUpSchema, defaultValues, guard: false });

  return (
    <Screen title={t('signUp.title')} subtitle={t('signUp.intro')}>
      <Card>
        <EmailField
          form={form}
          hint={t('signUp.emailHint')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          form={form}
          name="password"
          label={t('password')}
          enterKeyHint="go"
          onSubmitEditing={form.submit(signUp)}
        />
        <SubmitButton form={form} onSubmit={signUp} label={t('signUp.action')} />
      </Card>
      <ServerRow />
    </Screen>
  );
}
