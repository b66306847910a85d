import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, problemText, RowCard, Section, Text, useFormat } from '../index.js';

const LOOKS = {
  error: { icon: 'alert-circle-outline', tone: 'bad' },
  warning: { icon: 'alert-outline', tone: 'caution' },
  info: { icon: 'information-outline', tone: 'brand' },
};

/** The newest entries of these channels' logs. */
export function ChannelLog({ channels, limit }) {
  const { t } = useTranslation('channels');
  const format = useFormat();
  const navigation = useNavigation();
  const entries = channels
    .flatMap(({ id, name, log }) =>
      log.map((entry, index) => ({ ...entry, name, key: id + index })),
    )
    .sort((a, b) => b.at.localeCompare(a.at))
    .slice(0, limit);

  return (
    <Section title={t('log.title')}>
      {entries.length === 0 ? (
        <Text variant="caption">{t('log.empty')}</Text>
      ) : (
        <RowCard>
          {entries.map(({ key, level, name, at, times, reservationId: id, ...problem }) => (
            <ListRow
              key={key}
              {...LOOKS[level]}
              title={problemText(problem)}
              subtitle={[name, format.instant(at), times > 1 && `${times}×`]
                .filter(Boolean)
                .join(' · ')}
              onPress={id && (() => navigation.navigate('ReservationDetail', { id }))}
            />
          ))}
        </RowCard>
      )}
    </Section>
  );
}
