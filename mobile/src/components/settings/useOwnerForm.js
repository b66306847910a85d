import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useChanges } from '../../hooks/useChanges.js';
import { actions, useOwner } from '../../store/index.js';
import { toast, useSchemaForm } from '../index.js';

/** A settings form. Of the fields in `values`, it saves those that were changed. */
export function useOwnerForm(schema, values) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm({ schema, defaultValues: values });
  const changesIn = useChanges(useOwner());

  async function onSubmit(parsed) {
    const own = Object.keys(values).map((name) => [name, parsed[name]]);
    await actions.save('owner', changesIn(Object.fromEntries(own)));
    toast(t('saved'));
    navigation.goBack();
  }

  return { form, onSubmit };
}
