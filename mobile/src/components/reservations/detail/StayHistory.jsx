import { Refusal } from '@rentals/engine';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { actions, useCatalog, useIsOnline } from '../../../store/index.js';
import { Button, Card, errorText, Section, Stack, Text, useFormat } from '../../index.js';
import { historySentences } from './historySentences.js';

const ENTRIES_AT_FIRST = 4;

/** The server's history of a stay, newest first, fetched again whenever `version` changes. */
function useHistory(id, version) {
  const online = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [history, setHistory] = useState({});

  useEffect(() => {
    let isCurrent = true;
    actions.loadHistory(id).then(
      (entries) => isCurrent && setHistory({ entries: [...entries].reverse() }),
      (error) => {
        if (!(error instanceof Refusal)) throw error;
        if (isCurrent) setHistory((known) => ({ ...known, error }));
      },
    );
    return () => void (isCurrent = false);
  }, [id, version, online, attempt]);

  return { ...history, online, retry: () => setAttempt(attempt + 1) };
}

function Entry({ entry }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const { units } = useCatalog();
  const who = entry.by.name ?? t(`history.by.${entry.by.kind}`);
  return (
    <Stack gap={2} paddingLeft={12} borderLeftWidth={2} borderColor="line">
      <Text variant="caption">{`${format.instant(entry.at)} · ${who}`}</Text>
      {historySentences(entry, { t, format, units }).map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
    </Stack>
  );
}

export function StayHistory({ id, version }) {
  const { t } = useTranslation('reservations');
  const { entries, error, online, retry } = useHistory(id, version);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? entries : entries?.slice(0, ENTRIES_AT_FIRST);
  const waiting = error ? errorText(error) : t('common:loading');

  return (
    <Section title={t('history.title')}>
      <Card gap={12} role="group" aria-label={t('history.title')}>
        {!entries && <Text color="ink-soft">{online ? waiting : t('history.offline')}</Text>}
        {shown?.map((entry) => (
          <Entry key={entry.id} entry={entry} />
        ))}
        {shown?.length < entries?.length && (
          <Button
            compact
            variant="plain"
            label={t('history.all')}
            onPress={() => setShowsAll(true)}
          />
        )}
        {error && online && (
          <Button compact variant="soft" label={t('common:retry')} onPress={retry} />
        )}
      </Card>
    </Section>
  );
}
