import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { actions } from '../../store/index.js';
import { toast, useSchemaForm } from '../index.js';

/** A settings form. It saves only the fields in `values`, so it cannot undo another form's. */
export function useOwnerForm(schema, values) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm({ schema, defaultValues: values });

  async function onSubmit(parsed) {
    const own = Object.keys(values).map((name) => [name, parsed[name]]);
    await actions.save('owner', Object.fromEntries(own));
    toast(t('saved'));
    navigation.goBack();
  }

  return { form, onSubmit };
}
