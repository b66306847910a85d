import { codeSchema, passwordSchema } from '@rentals/engine/schemas/account.js';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { offerTwoStep, turnOnTwoStep } from '../../store/authActions.js';
import {
  Button,
  Card,
  CopyButton,
  Notice,
  SubmitButton,
  Text,
  toast,
  useSchemaForm,
} from '../index.js';
import { CodeField, PasswordField } from './credentialFields';

const spelledOut = { textAlign: 'center', letterSpacing: 1, fontVariant: ['tabular-nums'] };

export function AskPassword({ onOffer }) {
  const { t } = useTranslation('auth');
  const defaultValues = { password: '' };
  const form = useSchemaForm({ schema: passwordSchema, defaultValues, guard: false });
  const begin = async (password) => onOffer(await offerTwoStep(password));
  return (
    <Card>
      <Text color="ink-soft">{t('twoStep.intro')}</Text>
      <PasswordField form={form} onSubmitEditing={form.submit(begin)} />
      <SubmitButton form={form} onSubmit={begin} label={t('common:continue')} />
    </Card>
  );
}

export function LinkAuthenticator({ offer: { secret, uri, qrImage }, onLinked }) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm({ schema: codeSchema, defaultValues: { code: '' }, guard: false });
  const turnOn = async (code) => onLinked((await turnOnTwoStep(code)).recoveryCodes);
  const openApp = () => Linking.openURL(uri).catch(() => toast(t('twoStep.noApp'), 'bad'));
  return (
    <>
      <Card gap={12}>
        <Text color="ink-soft">{t('twoStep.scan')}</Text>
        <Image
          source={qrImage}
          accessibilityLabel={t('twoStep.qr')}
          style={{ width: 180, height: 180, alignSelf: 'center' }}
        />
        <Text variant="strong" selectable style={spelledOut}>
          {secret.match(/.{4}/g).join(' ')}
        </Text>
        <CopyButton label={t('twoStep.copyKey')} text={secret} />
        <Button
          compact
          variant="soft"
          icon="open-in-new"
          label={t('twoStep.openApp')}
          onPress={openApp}
        />
      </Card>
      <Card>
        <CodeField
          form={form}
          label={t('secondStep.appCode')}
          onSubmitEditing={form.submit(turnOn)}
        />
        <SubmitButton form={form} onSubmit={turnOn} label={t('twoStep.turnOn')} />
      </Card>
    </>
  );
}

export function RecoveryCodes({ codes, onSaved }) {
  const { t } = useTranslation('auth');
  const text = codes.join('\n');
  return (
    <>
      <Notice tone="good" title={t('twoStep.done')} message={t('twoStep.keepCodes')} />
      <Card variant="price">
        <Text variant="strong" selectable style={{ ...spelledOut, lineHeight: 28 }}>
          {text}
        </Text>
        <CopyButton label={t('twoStep.copyCodes')} text={text} />
      </Card>
      <Button label={t('twoStep.saved')} onPress={onSaved} />
    </>
  );
}
