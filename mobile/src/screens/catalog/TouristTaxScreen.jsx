import { addDays, touristTaxSchema } from '@rentals/engine';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayOfYearField } from '../../components/catalog/DayOfYearField';
import { withRecord } from '../../components/catalog/RecordEditor';
import { formValues } from '../../components/catalog/useRecordForm.js';
import {
  AmountField,
  Button,
  Card,
  EmptyState,
  FieldRow,
  IconButton,
  Notice,
  PercentField,
  Row,
  Screen,
  Section,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSchemaForm,
} from '../../components/index.js';
import { actions } from '../../store/index.js';

const blank = { periods: [], freeUnderAge: '', reducedUnderAge: '', reducedPercent: '100' };

const dayBeside = (day, step) => addDays(`2000-${day}`, step).slice(5);

/** The whole year at first; after that, whatever lies between the last period and the first. */
const nextPeriod = (periods) => ({
  from: periods.length > 0 ? dayBeside(periods.at(-1).to, 1) : '01-01',
  to: periods.length > 0 ? dayBeside(periods[0].from, -1) : '12-31',
  amount: '',
});

function TouristTaxForm({ record: property, navigation }) {
  const { t } = useTranslation('catalog');
  const form = useSchemaForm({
    schema: touristTaxSchema,
    defaultValues: formValues(blank, property.touristTax),
  });
  const periods = useFieldArray({ control: form.control, name: 'periods' });
  const add = () => periods.append(nextPeriod(form.getValues('periods')), { shouldFocus: false });

  async function save(rule) {
    const touristTax = rule.periods.length > 0 ? rule : null;
    await actions.save('properties', { id: property.id, touristTax });
    toast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <Screen
      overline={property.name}
      title={t('touristTax.title')}
      footer={<SubmitButton form={form} onSubmit={save} />}>
      {periods.fields.length === 0 && (
        <EmptyState
          icon="bank-outline"
          title={t('touristTax.none')}
          message={t('touristTax.hint')}
        />
      )}
      {periods.fields.map(({ id }, index) => (
        <Card key={id}>
          <Row justifyContent="space-between" marginVertical={-8} marginRight={-8}>
            <Text variant="overline">{t('touristTax.period', { number: index + 1 })}</Text>
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              label={t('touristTax.removePeriod', { number: index + 1 })}
              onPress={() => periods.remove(index)}
            />
          </Row>
          <AmountField
            form={form}
            name={`periods.${index}.amount`}
            label={t('touristTax.amount')}
          />
          <DayOfYearField form={form} name={`periods.${index}.from`} label={t('season.from')} />
          <DayOfYearField form={form} name={`periods.${index}.to`} label={t('season.to')} />
        </Card>
      ))}
      {periods.fields.length > 1 && <Notice message={t('touristTax.overlapHint')} />}
      <Button variant="soft" icon="plus" label={t('touristTax.addPeriod')} onPress={add} />
      {periods.fields.length > 0 && (
        <Section title={t('touristTax.children')} hint={t('touristTax.childrenHint')}>
          <Card>
            <FieldRow>
              <TextField
                form={form}
                name="freeUnderAge"
                variant="integer"
                label={t('touristTax.freeUnder')}
              />
              <TextField
                form={form}
                name="reducedUnderAge"
                variant="integer"
                label={t('touristTax.reducedUnder')}
              />
            </FieldRow>
            <PercentField form={form} name="reducedPercent" label={t('touristTax.reducedShare')} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}

export const TouristTaxScreen = withRecord('properties', TouristTaxForm);
