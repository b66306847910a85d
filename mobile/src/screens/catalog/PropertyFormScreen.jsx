import { useTranslation } from 'react-i18next';

import {
  newProperty,
  PropertyFields,
  propertyFormSchema,
} from '../../components/catalog/PropertyFields';
import { RecordEditor, withRecord } from '../../components/catalog/RecordEditor';
import { useRecordForm } from '../../components/catalog/useRecordForm.js';
import { TimeZoneField } from '../../components/settings/BusinessFields';
import { useOwner } from '../../store/index.js';

function PropertyForm({ record, navigation }) {
  const { t } = useTranslation('catalog');
  const owner = useOwner();
  const editor = useRecordForm({
    type: 'properties',
    record,
    schema: propertyFormSchema,
    blank: { ...newProperty, timezone: owner.timezone ?? '' },
    afterSave: record ? undefined : (id) => navigation.replace('Property', { id }),
    afterDelete: () => navigation.popToTop(),
  });

  return (
    <RecordEditor editor={editor} title={record ? t('property.edit') : t('property.new')}>
      <PropertyFields form={editor.form}>
        <TimeZoneField form={editor.form} country={owner.country} hint={t('property.zoneHint')} />
      </PropertyFields>
    </RecordEditor>
  );
}

export const PropertyFormScreen = withRecord('properties', PropertyForm);
