import { twoStepOffSchema } from '@rentals/engine/schemas/account.js';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../components/auth/credentialFields';
import { SecondFactorField } from '../../components/auth/SecondFactorField';
import { Card, Screen, SubmitButton, Text, useSchemaForm } from '../../components/index.js';
import { turnOffTwoStep } from '../../store/authActions.js';

export function TwoStepOffScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const defaultValues = { password: '', code: '' };
  const form = useSchemaForm({ schema: twoStepOffSchema, defaultValues, guard: false });

  async function turnOff(proof) {
    await turnOffTwoStep(proof);
    navigation.goBack();
  }

  return (
    <Screen title={t('twoStep.title')}>
      <Card>
        <Text color="ink-soft">{t('twoStep.offIntro')}</Text>
        <PasswordField form={form} />
        <SecondFactorField form={form} />
        <SubmitButton
          form={form}
          onSubmit={turnOff}
          variant="destructive"
          label={t('twoStep.turnOff')}
        />
      </Card>
    </Screen>
  );
}
