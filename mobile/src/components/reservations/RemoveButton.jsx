import { useNavigation } from '@react-navigation/native';

import { actions } from '../../store/index.js';
import { Button, confirm } from '../index.js';

/** Deletes the record that a form edits, after a question, and closes the form. */
export function RemoveButton({ form, type, id, label, message }) {
  const navigation = useNavigation();

  async function remove() {
    if (!(await confirm({ title: `${label}?`, message, confirmLabel: label, destructive: true }))) {
      return;
    }
    await actions.remove(type, id);
    form.abandon(navigation.goBack);
  }

  return <Button variant="destructive" icon="trash-can-outline" label={label} onPress={remove} />;
}
