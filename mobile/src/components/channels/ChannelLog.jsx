import { useTranslation } from 'react-i18next';

import {
  Icon,
  problemText,
  Row,
  RowCard,
  Section,
  Stack,
  Tappable,
  Text,
  useFormat,
} from '../index.js';
import { useOpenStay } from '../reservations/useOpenStay.js';

const LOOKS = {
  error: { name: 'alert-circle-outline', color: 'bad' },
  warning: { name: 'alert-outline', color: 'caution' },
  info: { name: 'information-outline', color: 'brand' },
};

function Entry({ entry: { level, code, params, name, at, times, reservationId } }) {
  const format = useFormat();
  const openStay = useOpenStay();
  const content = (
    <Row gap={10} padding={12} paddingLeft={16}>
      <Icon {...LOOKS[level]} size={21} />
      <Stack flex={1} gap={2}>
        <Text>{problemText({ code, params })}</Text>
        <Text variant="caption">
          {[name, format.instant(at), times > 1 && `${times}×`].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {reservationId ? <Icon name="chevron-right" color="ink-soft" /> : null}
    </Row>
  );
  if (!reservationId) return content;
  return <Tappable onPress={() => openStay(reservationId)}>{content}</Tappable>;
}

/** The newest entries of these channels' logs. */
export function ChannelLog({ channels, limit }) {
  const { t } = useTranslation('channels');
  const entries = channels
    .flatMap(({ id, name, log }) =>
      log.map((entry, index) => ({ ...entry, name, key: id + index })),
    )
    .sort((a, b) => b.at.localeCompare(a.at))
    .slice(0, limit);

  return (
    <Section title={t('log.title')} hint={entries.length === 0 && t('log.empty')}>
      {entries.length > 0 && (
        <RowCard>
          {entries.map((entry) => (
            <Entry key={entry.key} entry={entry} />
          ))}
        </RowCard>
      )}
    </Section>
  );
}
