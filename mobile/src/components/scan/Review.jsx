import { fullName, guestSchema } from '@rentals/engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';

import { confirmDiscard } from '../../hooks/useLeaveGuard.js';
import { actions, useRecordsOf } from '../../store/index.js';
import {
  Card,
  confirm,
  Notice,
  Screen,
  SwitchField,
  Text,
  toast,
  useSchemaForm,
} from '../index.js';
import { ContactFields, GuestFields, guestValues } from '../reservations/GuestFields';
import { CameraProblem } from './CameraProblem';
import { namesOf, placeInParty } from './party.js';
import { ReadingNotice } from './ReadingNotice';
import { ReviewButtons } from './ReviewButtons';

/**
 * The form for one guest: filled in from a scan's `result`, or else blank. With a camera `problem`
 * it takes the viewfinder's place. `onNext` follows a save, and `onCamera` drops the form.
 */
export function Review({ stay, subtitle, result, problem, onRead, onNext, onCamera }) {
  const { t } = useTranslation('scan');
  const guests = useRecordsOf('guests', stay.id);
  const [{ id, scannedAt, names, known, lead, isFirst, isLast }] = useState(() => ({
    id: newId(),
    scannedAt: result ? new Date().toISOString() : null,
    names: result && namesOf(result, guests),
    ...placeInParty(stay, guests, result),
  }));
  const hasLeadsName = Boolean(names && lead) && fullName(names) === fullName(lead);
  // Whoever is typed in while the camera works is most likely a child.
  const isLead = hasLeadsName || Boolean(lead && isFirst && (result || problem));
  const form = useSchemaForm({
    schema: guestSchema,
    defaultValues: { ...guestValues(result), ...names, reservationId: stay.id, isLead, scannedAt },
  });
  const { isDirty, dirtyFields } = form.formState;

  const unchecked = (result?.doubtful ?? []).filter((name) => !dirtyFields[name]);
  const mark = (
    <Text variant="label" color="warm">
      {t('doubtful')}
    </Text>
  );
  const failsUnedited =
    result && !result.checksValid && unchecked.length === result.doubtful.length;

  const saveThen = (proceed) =>
    form.submit(async (values) => {
      const question = {
        title: t('unedited.title'),
        message: t('unedited.message'),
        confirmLabel: t('unedited.yes'),
      };
      if (failsUnedited && !(await confirm(question))) return;
      await actions.save('guests', { ...values, id });
      toast(t('saved', { name: fullName(values) }));
      await proceed(values);
    });

  const unlessTyped =
    (leave) =>
    async (...args) => {
      if (!isDirty || (await confirmDiscard(t))) leave(...args);
    };

  return (
    <Screen
      title={t(result ? 'review' : 'reservations:guest.add')}
      subtitle={subtitle}
      onBack={problem ? undefined : unlessTyped(() => onCamera())}
      footer={
        <ReviewButtons
          form={form}
          stay={stay}
          isLast={isLast}
          nextLabel={t(problem ? 'saveAndAdd' : 'saveAndScan')}
          saveThen={saveThen}
          onNext={onNext}
        />
      }>
      {result && <ReadingNotice result={result} onRescan={unlessTyped(() => onCamera())} />}
      {problem && !result && (
        <CameraProblem
          problem={problem}
          onRetry={unlessTyped(() => onCamera())}
          onRead={unlessTyped(onRead)}
        />
      )}
      {known && <Notice message={t('known', { name: fullName(known) })} />}
      {lead && !known && (
        <Card>
          <SwitchField
            form={form}
            name="isLead"
            label={t('lead.label')}
            hint={
              !hasLeadsName && fullName(lead) ? t('lead.hint', { name: fullName(lead) }) : undefined
            }
          />
        </Card>
      )}
      <Card>
        <GuestFields
          form={form}
          hints={Object.fromEntries(unchecked.map((name) => [name, mark]))}
        />
      </Card>
      <Card>
        <ContactFields form={form} />
      </Card>
    </Screen>
  );
}
