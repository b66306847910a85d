import { passwordChangeSchema } from '@rentals/engine/schemas/account.js';
import { useTranslation } from 'react-i18next';

import { NewPasswordField, PasswordField } from '../../components/auth/credentialFields';
import { Card, Screen, SubmitButton, Text, toast, useSchemaForm } from '../../components/index.js';
import { changePassword } from '../../store/authActions.js';

export function PasswordChangeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const defaultValues = { password: '', newPassword: '' };
  const form = useSchemaForm({ schema: passwordChangeSchema, defaultValues });

  async function save(passwords) {
    await changePassword(passwords);
    toast(t('passwordChange.done'));
    navigation.goBack();
  }

  return (
    <Screen title={t('passwordChange.title')} footer={<SubmitButton form={form} onSubmit={save} />}>
      <Card>
        <Text color="ink-soft">{t('passwordChange.intro')}</Text>
        <PasswordField form={form} label={t('passwordChange.current')} />
        <NewPasswordField form={form} />
      </Card>
    </Screen>
  );
}
