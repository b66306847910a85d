import { useField } from '../../hooks/useSchemaForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { Stack } from '../layout';
import { Segmented } from '../Segmented';
import { DateInput } from './DateInput';
import { FieldError, FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { Select } from './Select';
import { Stepper } from './Stepper';
import { Toggle } from './Toggle';

/** Binds a control that stands under its label to `form`'s field `name`. */
function framed(Control) {
  return function Field({ form, name, hint, onChange, ...rest }) {
    const field = useField(form, name, onChange);
    return (
      <FieldFrame label={rest.label} hint={hint} error={field.error}>
        <Control {...field} {...rest} />
      </FieldFrame>
    );
  };
}

/** Binds a control that carries its own label. */
function inline(Control) {
  return function Field({ form, name, onChange, ...rest }) {
    const field = useField(form, name, onChange);
    return (
      <Stack gap={6}>
        <Control value={field.value} onChange={field.onChange} {...rest} />
        <FieldError error={field.error} />
      </Stack>
    );
  };
}

export const TextField = framed(Input);
export const DateField = framed(DateInput);
export const SelectField = framed(Select);
export const SegmentedField = framed(Segmented);
export const StepperField = inline(Stepper);
export const SwitchField = inline(Toggle);

export function AmountField({ currency, ...rest }) {
  const format = useFormat();
  return <TextField variant="decimal" suffix={currency ?? format.currency} {...rest} />;
}
