import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListRow } from '../index.js';

/** Says that nobody comes or goes. It takes little room once there are stays to list beneath it. */
export function QuietDay({ hasStays }) {
  const { t } = useTranslation('today');
  const look = { icon: 'coffee-outline', tone: 'warm', title: t('empty') };
  return (
    <Card padding={0}>
      {hasStays ? <ListRow {...look} /> : <EmptyState {...look} message={t('emptyMessage')} />}
    </Card>
  );
}
