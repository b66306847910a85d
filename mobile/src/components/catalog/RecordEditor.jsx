import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../store/index.js';
import { Card, EmptyState, IconButton, Screen, SubmitButton, SwitchField } from '../index.js';

/** The screen around a `useRecordForm`. */
export function RecordEditor({ editor: { form, save, remove }, children, ...heading }) {
  const { t } = useTranslation();
  return (
    <Screen
      {...heading}
      actions={
        remove && <IconButton icon="trash-can-outline" label={t('delete')} onPress={remove} />
      }
      footer={<SubmitButton form={form} onSubmit={save} />}>
      {children}
    </Screen>
  );
}

export function ActiveCard({ form, hint }) {
  const { t } = useTranslation('catalog');
  return (
    <Card>
      <SwitchField form={form} name="active" label={t('active')} hint={hint} />
    </Card>
  );
}

/**
 * Makes a screen of `View`, giving it the record that the route's `id` names, or none for a new one.
 * A record that is deleted while its screen is open stays drawn until the screen closes.
 */
export function withRecord(type, View) {
  return function RecordScreen({ route, navigation }) {
    const { t } = useTranslation('catalog');
    const params = route.params ?? {};
    const current = useRecord(type, params.id);
    const [opened] = useState(current);
    const record = current ?? opened;
    if (params.id && !record) {
      return (
        <Screen>
          <EmptyState icon="magnify-close" title={t('gone')} message={t('goneHint')} />
        </Screen>
      );
    }
    return <View key={params.id} record={record} params={params} navigation={navigation} />;
  };
}
