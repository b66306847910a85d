import { unitSchema } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { ActiveCard, RecordEditor, withRecord } from '../../components/catalog/RecordEditor';
import { newUnit, UnitFields } from '../../components/catalog/UnitFields';
import { UnitPhotos } from '../../components/catalog/UnitPhotos';
import { useRecordForm } from '../../components/catalog/useRecordForm.js';
import { Card, Notice, SelectField } from '../../components/index.js';
import { useCatalog } from '../../store/index.js';

// Photos are saved as they are added, so the form must not send its own list.
const schema = unitSchema.omit({ photos: true });

function UnitDetail({ record, params }) {
  const { t } = useTranslation('catalog');
  const { properties } = useCatalog();
  const editor = useRecordForm({
    type: 'units',
    record,
    schema,
    blank: { ...newUnit, propertyId: params.propertyId ?? properties[0].id },
  });
  const { form } = editor;

  return (
    <RecordEditor editor={editor} overline={t('unit.title')} title={record?.name ?? t('unit.new')}>
      {record && <UnitPhotos unit={record} />}
      <Card>
        <UnitFields form={form} />
        {properties.length > 1 && (
          <SelectField
            form={form}
            name="propertyId"
            label={t('property.title')}
            options={properties.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </Card>
      {record ? (
        <ActiveCard form={form} hint={t('unit.activeHint')} />
      ) : (
        <Notice icon="image-outline" message={t('photos.later')} />
      )}
    </RecordEditor>
  );
}

export const UnitScreen = withRecord('units', UnitDetail);
