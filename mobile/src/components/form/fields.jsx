import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useField } from '../../hooks/useSchemaForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { RevealContext } from '../FormScroll';
import { Segmented } from '../Segmented';
import { DateInput } from './DateInput';
import { FieldError, FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { Select } from './Select';
import { Stepper } from './Stepper';
import { Toggle } from './Toggle';

/** `useField`, where the form's first mistake also scrolls its `frame` into sight. */
export function useFramedField(form, name, afterChange) {
  const { ref, ...field } = useField(form, name, afterChange);
  const reveal = useContext(RevealContext);
  const frame = useRef(null);
  const input = useRef(null);

  useEffect(() => {
    ref({
      focus() {
        input.current?.focus();
        if (frame.current) reveal(frame.current);
      },
    });
  }, [ref, reveal]);

  return { frame, input, field };
}

/** Binds a control that stands under its label to `form`'s field `name`. */
function framed(Control) {
  return function Field({ form, name, hint, onChange, ...rest }) {
    const { frame, input, field } = useFramedField(form, name, onChange);
    return (
      <FieldFrame ref={frame} label={rest.label} hint={hint} error={field.error}>
        <Control ref={input} {...field} {...rest} />
      </FieldFrame>
    );
  };
}

/** Binds a control that carries its own label. */
function inline(Control) {
  return function Field({ form, name, onChange, ...rest }) {
    const { frame, field } = useFramedField(form, name, onChange);
    return (
      <View ref={frame} style={{ gap: 6 }}>
        <Control value={field.value} onChange={field.onChange} {...rest} />
        <FieldError error={field.error} />
      </View>
    );
  };
}

export const TextField = framed(Input);
export const DateField = framed(DateInput);
export const SelectField = framed(Select);
export const SegmentedField = framed(Segmented);
export const StepperField = inline(Stepper);
export const SwitchField = inline(Toggle);

export function PercentField(props) {
  return <TextField variant="decimal" suffix="%" {...props} />;
}

export function AmountField({ currency, ...rest }) {
  const format = useFormat();
  return <TextField variant="decimal" suffix={currency ?? format.currency} {...rest} />;
}
