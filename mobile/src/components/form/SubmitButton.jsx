import { useTranslation } from 'react-i18next';

import { useFormProblems } from '../../hooks/useSchemaForm.js';
import { Button } from '../Button';
import { Stack } from '../layout';
import { Notice } from '../Notice';
import { FieldError } from './FieldFrame';

/** Says why the last save failed, unless the fields themselves say it. */
export function FormProblem({ form }) {
  const { t } = useTranslation();
  const { messages, fieldsMarked } = useFormProblems(form);
  if (messages.length > 0) return <Notice tone="bad" message={messages.join('\n')} />;
  return <FieldError error={fieldsMarked && t('checkFields')} />;
}

export function SubmitButton({ form, onSubmit, label, ...rest }) {
  const { t } = useTranslation();
  return (
    <Stack gap={8}>
      <FormProblem form={form} />
      <Button
        label={label ?? t('save')}
        busy={form.formState.isSubmitting}
        onPress={form.submit(onSubmit)}
        {...rest}
      />
    </Stack>
  );
}
