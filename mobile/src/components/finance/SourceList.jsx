import { useTranslation } from 'react-i18next';

import { ListRow, RowCard, Section, Stack, Text, useFormat } from '../index.js';

export function SourceList({ sources }) {
  const { t } = useTranslation('finance');
  const format = useFormat();
  if (sources.length === 0) return null;
  return (
    <Section title={t('bySource')}>
      <RowCard>
        {sources.map(({ source, siteName, stays, revenue, commission }) => (
          <ListRow
            key={`${source} ${siteName}`}
            title={siteName ?? t(`common:source.${source}`)}
            subtitle={t('stays', { count: stays, revenue })}
            trailing={
              <Stack paddingRight={4}>
                <Text variant="strong">{format.money(commission)}</Text>
              </Stack>
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}
