import { useNavigation } from '@react-navigation/native';
import { fullName, guestSchema } from '@rentals/engine';
import { isSameDocument } from '@rentals/engine/operations/guests.js';
import { nameAsTyped } from '@rentals/engine/search.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';

import { confirmDiscard } from '../../hooks/useLeaveGuard.js';
import { actions, useRecordsOf } from '../../store/index.js';
import {
  Button,
  Card,
  confirm,
  FormProblem,
  Notice,
  Row,
  Screen,
  SwitchField,
  Text,
  toast,
  useSchemaForm,
} from '../index.js';
import { ContactFields, GuestFields, guestValues } from '../reservations/GuestFields';
import { CameraProblem } from './CameraProblem';
import { ReadingNotice } from './ReadingNotice';

/**
 * The form for one guest: filled in from a scan's `result`, or else blank. With a camera `problem`
 * it takes the viewfinder's place. `onNext` follows a save, and `onCamera` drops the form.
 */
export function Review({ reservationId, subtitle, result, problem, onRead, onNext, onCamera }) {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const guests = useRecordsOf('guests', reservationId);
  const [opened] = useState(() => ({
    id: newId(),
    scannedAt: result ? new Date().toISOString() : null,
    known: result && guests.find((guest) => isSameDocument(result, guest)),
    lead: guests.find((guest) => guest.isLead && !guest.docNumber),
    isFirst: guests.every((guest) => !guest.docNumber),
  }));
  const { id, scannedAt, known, lead, isFirst } = opened;
  // Whoever is typed in while the camera works is most likely a child.
  const isLead = Boolean(lead && isFirst && (result || problem));
  const names = ['firstName', 'lastName'].map((name) => [
    name,
    result ? nameAsTyped(result[name] ?? '', (known || lead)?.[name]) : '',
  ]);
  const form = useSchemaForm({
    schema: guestSchema,
    defaultValues: {
      ...guestValues(result),
      ...Object.fromEntries(names),
      reservationId,
      isLead,
      scannedAt,
    },
  });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;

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
      proceed();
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
        <>
          <FormProblem form={form} />
          <Row gap={8} alignItems="stretch">
            <Button
              variant="soft"
              label={t('common:save')}
              disabled={isSubmitting}
              onPress={saveThen(() => navigation.goBack())}
            />
            <Button
              grow
              label={t(problem ? 'saveAndAdd' : 'saveAndScan')}
              disabled={isSubmitting}
              onPress={saveThen(onNext)}
            />
          </Row>
        </>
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
            hint={fullName(lead) ? t('lead.hint', { name: fullName(lead) }) : undefined}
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
