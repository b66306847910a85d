import { Refusal, seasonSchema } from '@rentals/engine';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  AmountField,
  DateField,
  Screen,
  Select,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../src/components/index.js';
import { i18n } from '../src/i18n/index.js';
import { countryOptions } from '../src/i18n/places.js';
import { press, renderScreen, type } from './support/render';

function openForm(save, given) {
  const defaultValues = { name: '', from: '2027-06-01', to: '2027-08-31', pricePerNight: '' };
  return renderScreen(function SeasonForm({ navigation }) {
    const form = useSchemaForm({
      schema: seasonSchema,
      defaultValues: { ...defaultValues, ...given },
    });
    async function saveAndLeave(values) {
      await save(values);
      navigation.goBack();
    }
    return (
      <Screen title="Season" footer={<SubmitButton form={form} onSubmit={saveAndLeave} />}>
        <TextField form={form} name="name" label="Name" />
        <DateField form={form} name="from" label="From" />
        <AmountField form={form} name="pricePerNight" label="Price" />
      </Screen>
    );
  });
}

test('a bad value is named beside its field, and a typed one is saved in its stored form', async () => {
  const save = jest.fn();
  await openForm(save);
  await type('Price', 'eighty');
  await press('Save');
  expect(screen.getByText('Enter an amount, such as 80 or 80.50.')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();

  await type('Price', '80,5');
  await press('Save');
  expect(save).toHaveBeenCalledWith(expect.objectContaining({ pricePerNight: '80.50' }));
  expect(screen.getByText('The screen before')).toBeOnTheScreen();
});

test('in German a stored amount shows with a comma, and typing is left as it is', async () => {
  await i18n.changeLanguage('de');
  try {
    const save = jest.fn();
    await openForm(save, { pricePerNight: '1280.50' });
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1280,50');
    await type('Price', '1.280');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.280');
    await type('Price', '1.280,75');
    await press('Speichern');
    expect(save).toHaveBeenCalledWith(expect.objectContaining({ pricePerNight: '1280.75' }));
  } finally {
    await act(() => i18n.changeLanguage('en'));
  }
});

test('a problem with a field that is not on the screen appears above the button', async () => {
  await openForm(jest.fn(), { pricePerNight: '80', to: '2027-01-01' });
  await press('Save');
  expect(screen.getByText('The end cannot be before the start.')).toBeOnTheScreen();
});

test('a refused save keeps what was typed, says why, and can be tried again', async () => {
  const refusal = Refusal.of([
    { code: 'codeTaken', field: 'name', params: { name: 'Spring' } },
    { code: 'serverBusy' },
  ]);
  const save = jest.fn().mockRejectedValueOnce(refusal);
  await openForm(save);
  await type('Price', '80');
  await press('Save');
  expect(screen.getByText('The promotion "Spring" already has this code.')).toBeOnTheScreen();
  expect(screen.getByText(/cannot reach its database/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('80');

  await press('Save');
  expect(screen.getByText('The screen before')).toBeOnTheScreen();
});

test('leaving with unsaved typing asks first', async () => {
  await openForm(jest.fn());
  await type('Name', 'Summer');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Summer');

  await press('Back');
  await press('Discard');
  expect(screen.getByText('The screen before')).toBeOnTheScreen();
});

test('a long list is searched without its accents', async () => {
  await renderScreen(() => <Select label="Country" options={countryOptions('hr')} />);
  await press('Country: Choose');
  await type('Search', 'madar');
  expect(screen.getByRole('radio')).toHaveTextContent(/Mađarska/);
});

test("the system's date picker gives the day that it shows", async () => {
  const save = jest.fn();
  await openForm(save, { pricePerNight: '80' });
  await press('From: 1 Jun 2027');
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  expect(picker.props.value.getDate()).toBe(1);
  await fireEventAsync(picker, 'valueChange', {}, new Date(2027, 5, 14, 23, 59));
  if (Platform.OS === 'ios') await press('Done');
  await press('Save');
  expect(save).toHaveBeenCalledWith(expect.objectContaining({ from: '2027-06-14' }));
});
