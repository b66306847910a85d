import { useNavigation } from '@react-navigation/native';
import { blockSchema } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { Screen, SubmitButton, useSchemaForm } from '../../components/index.js';
import { BlockFields } from '../../components/reservations/form/BlockFields';
import { RemoveButton } from '../../components/reservations/RemoveButton';
import { WithRecord } from '../../components/WithRecord';
import { useChanges } from '../../hooks/useChanges.js';
import { actions } from '../../store/index.js';

function BlockForm({ block }) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const changesIn = useChanges(block);
  const form = useSchemaForm({ schema: blockSchema, defaultValues: block });

  async function save(values) {
    await actions.save('blocks', { ...changesIn(values), id: block.id });
    navigation.goBack();
  }

  return (
    <Screen title={t('block.title')} footer={<SubmitButton form={form} onSubmit={save} />}>
      <BlockFields form={form} />
      <RemoveButton
        form={form}
        type="blocks"
        id={block.id}
        label={t('block.remove')}
        message={t('block.removeMessage')}
      />
    </Screen>
  );
}

export function BlockScreen({ route }) {
  return (
    <WithRecord type="blocks" id={route.params.id}>
      {(block) => <BlockForm block={block} />}
    </WithRecord>
  );
}
