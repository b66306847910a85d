import { useTranslation } from 'react-i18next';

import { Card, IconButton, Screen, SubmitButton, SwitchField } from '../index.js';
import { WithRecord } from '../WithRecord';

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

/** Makes a screen of `View`, giving it the record that the route's `id` names, or none for a new one. */
export function withRecord(type, View) {
  return function RecordScreen({ route: { params = {} }, navigation }) {
    return (
      <WithRecord type={type} id={params.id}>
        {(record) => (
          <View key={params.id} record={record} params={params} navigation={navigation} />
        )}
      </WithRecord>
    );
  };
}
