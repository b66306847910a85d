import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';

import { useChanges } from '../../hooks/useChanges.js';
import { actions, useRecord } from '../../store/index.js';
import { confirm, toast, useSchemaForm } from '../index.js';

/** A record's fields as a form holds them: those that `blank` names, and typed ones as text. */
export const formValues = (blank, record) =>
  Object.fromEntries(
    Object.entries(blank).map(([name, empty]) => {
      const value = record?.[name] ?? empty;
      return [name, typeof empty === 'string' ? String(value) : value];
    }),
  );

/**
 * Saving and deleting for any catalog record. Without a `record` the form makes a new one, whose id
 * is fixed at once, so that saving again after a lost answer does not make two.
 */
export function useRecordForm({ type, record, schema, blank, afterSave, afterDelete }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const [id] = useState(() => record?.id ?? newId());
  const form = useSchemaForm({ schema, defaultValues: formValues(blank, record) });
  const changesIn = useChanges(record);
  // A record that another device has deleted meanwhile is made again, which takes every field.
  const isStored = Boolean(useRecord(type, id));

  async function save(values) {
    await actions.save(type, { ...(isStored ? changesIn(values) : values), id });
    toast(t('common:saved'));
    if (afterSave) afterSave(id);
    else navigation.goBack();
  }

  async function offerToSwitchOff() {
    const agreed = await confirm({
      title: t('inUse.title', { name: record.name }),
      message: t('inUse.message'),
      confirmLabel: t('inUse.switchOff'),
    });
    if (!agreed) return;
    await actions.save(type, { id, active: false });
    form.abandon(navigation.goBack);
  }

  async function remove() {
    const agreed = await confirm({
      title: t('delete.title', { name: record.name }),
      message: t(type === 'units' ? 'delete.unitMessage' : 'delete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!agreed) return;
    try {
      await actions.remove(type, id);
      form.abandon(afterDelete ?? navigation.goBack);
    } catch (error) {
      if (error.code !== 'inUse' || !record.active) throw error;
      await offerToSwitchOff();
    }
  }

  return { form, save, remove: record ? remove : undefined };
}
