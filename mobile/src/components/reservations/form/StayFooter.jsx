import { countNights } from '@rentals/engine';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormProblem, Row, Text, useFormat } from '../../index.js';
import { useQuote } from './LiveQuote';

function RunningTotal({ saved }) {
  const { t } = useTranslation('reservations');
  const { money } = useFormat();
  const { stay, problems } = useQuote();
  const total = stay && (money(stay.grandTotal) || t('price.missing'));
  const hasChanged = stay && saved?.grandTotal && saved.grandTotal !== stay.grandTotal;
  return (
    <>
      <Text color="ink-soft">
        {[
          stay ? t('common:nights', { count: countNights(stay) }) : t('price.total'),
          hasChanged && t('price.was', { amount: saved.grandTotal }),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Text
        variant="heading"
        role={undefined}
        color={problems.length > 0 ? 'ink-soft' : 'ink'}
        style={{ flexShrink: 0 }}>
        {total ?? '–'}
      </Text>
    </>
  );
}

/** The running total and the save buttons, which stay in view. `onSave` gets the status to save. */
export function StayFooter({ form, saved, offersConfirm, onSave }) {
  const { t } = useTranslation('reservations');
  const { isSubmitting } = useFormState({ control: form.control });

  return (
    <>
      <FormProblem form={form} />
      <Row role="status" aria-label={t('price.total')} gap={8} justifyContent="space-between">
        <RunningTotal saved={saved} />
      </Row>
      <Row gap={8} alignItems="stretch">
        <Button
          grow
          variant={offersConfirm ? 'outline' : 'main'}
          label={t('common:save')}
          disabled={isSubmitting}
          onPress={onSave('pending')}
          style={{ flexShrink: 0 }}
        />
        {offersConfirm && (
          <Button
            grow
            label={t('form.saveAndConfirm')}
            disabled={isSubmitting}
            onPress={onSave('confirmed')}
          />
        )}
      </Row>
    </>
  );
}
