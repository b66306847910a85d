import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Card,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useSchemaForm,
} from '../../components/index.js';
import { actions, useServerAddress } from '../../store/index.js';

const serverSchema = z.object({ server: z.string() });

export function ServerScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const defaultValues = { server: useServerAddress() };
  const form = useSchemaForm({ schema: serverSchema, defaultValues });

  async function save({ server }) {
    await actions.setServerAddress(server);
    navigation.goBack();
  }

  return (
    <Screen title={t('server.title')}>
      <Card>
        <Text color="ink-soft">{t('server.intro')}</Text>
        <TextField
          form={form}
          name="server"
          variant="url"
          label={t('server.address')}
          hint={t('server.hint')}
          onSubmitEditing={form.submit(save)}
        />
        <SubmitButton form={form} onSubmit={save} />
      </Card>
    </Screen>
  );
}
