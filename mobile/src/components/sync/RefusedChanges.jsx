import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { actions, useCatalog, useRecord, useRefusedChanges } from '../../store/index.js';
import {
  Button,
  Card,
  confirm,
  IconChip,
  problemText,
  Row,
  Stack,
  Text,
  useFormat,
} from '../index.js';
import { enteredLines, kindOf } from './describeChange.js';

const SHOWN_AT_ONCE = 5;

function RefusedChange({ entry: { change, name, reservationId, problems } }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const stay = useRecord('reservations', reservationId);
  const lines = enteredLines(change, { t, format: useFormat(), catalog: useCatalog() });

  async function discard() {
    const isSure = await confirm({
      title: t('refused.discardTitle'),
      message: t('refused.discardMessage'),
      confirmLabel: t('refused.discard'),
      destructive: true,
    });
    if (isSure) await actions.dismissRefused(change.id);
  }

  return (
    <Card gap={12}>
      <Row gap={12}>
        <IconChip name="cloud-alert-outline" tone="bad" />
        <Stack flex={1} gap={2}>
          <Text variant="strong">{t(`change.${kindOf(change)}`)}</Text>
          {name ? <Text variant="caption">{name}</Text> : null}
        </Stack>
      </Row>
      <Text color="bad">{problems.map(problemText).join('\n')}</Text>
      {lines.length > 0 && (
        <Stack gap={2}>
          <Text variant="caption">{t('refused.entered')}</Text>
          <Text selectable>{lines.join('\n')}</Text>
        </Stack>
      )}
      <Row gap={8} flexWrap="wrap">
        {stay && (
          <Button
            compact
            grow
            variant="soft"
            label={t('refused.open')}
            onPress={() => navigation.navigate('ReservationDetail', { id: stay.id })}
          />
        )}
        {change.type && (
          <Button
            compact
            grow
            variant="soft"
            label={t('common:retry')}
            onPress={() => actions.retryRefused(change.id)}
          />
        )}
        <Button compact grow variant="destructive" label={t('refused.discard')} onPress={discard} />
      </Row>
    </Card>
  );
}

/** The offline changes that the server did not take, each with its reason and what was entered. */
export function RefusedChanges() {
  const { t } = useTranslation('sync');
  const refused = useRefusedChanges();
  if (refused.length === 0) return null;

  return (
    <Stack gap={12}>
      {refused.slice(0, SHOWN_AT_ONCE).map((entry) => (
        <RefusedChange key={entry.key} entry={entry} />
      ))}
      {refused.length > SHOWN_AT_ONCE && (
        <Text variant="caption">
          {t('refused.more', { count: refused.length - SHOWN_AT_ONCE })}
        </Text>
      )}
    </Stack>
  );
}
