import { useTranslation } from 'react-i18next';

import { channelActions } from '../../store/channelsActions.js';
import { CopyButton } from '../CopyButton';
import { Button, Card, confirm, Row, Text } from '../index.js';

export function ExportCard({ channel: { id, name, exportUrl, exportFetchedAt } }) {
  const { t } = useTranslation('channels');

  async function replace() {
    const agreed = await confirm({
      title: t('export.replaceTitle'),
      message: t('export.replaceMessage', { name }),
      confirmLabel: t('export.replace'),
      destructive: true,
    });
    if (agreed) await channelActions.replaceExport(id);
  }

  return (
    <Card>
      <Text variant="strong">{t('export.title', { name })}</Text>
      <Text>{t('export.hint')}</Text>
      <Text variant="caption" selectable>
        {exportUrl}
      </Text>
      <Row gap={8} flexWrap="wrap">
        <CopyButton label={t('export.copy')} text={exportUrl} />
        <Button compact variant="plain" label={t('export.replace')} onPress={replace} />
      </Row>
      <Text variant="caption">
        {exportFetchedAt ? t('export.fetched', { at: exportFetchedAt }) : t('export.neverFetched')}
      </Text>
    </Card>
  );
}
