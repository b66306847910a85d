import { codeSchema } from '@rentals/engine/schemas/account.js';
import { useTranslation } from 'react-i18next';

import { passSecondStep } from '../../store/authActions.js';
import { Card, Screen, SubmitButton, Text, useSchemaForm } from '../index.js';
import { SecondFactorField } from './SecondFactorField';

/** Takes the place of a sign-in screen. As a route, its challenge would be in the web address. */
export function SecondStep({ challenge, onBack }) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm({ schema: codeSchema, defaultValues: { code: '' }, guard: false });
  const verify = ({ code }) => passSecondStep({ challenge, code });

  return (
    <Screen title={t('twoStep.title')} onBack={onBack}>
      <Card>
        <Text color="ink-soft">{t('secondStep.intro')}</Text>
        <SecondFactorField form={form} autoFocus onSubmitEditing={form.submit(verify)} />
        <SubmitButton form={form} onSubmit={verify} label={t('signIn.action')} />
      </Card>
    </Screen>
  );
}
