import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { Button, Card, CopyButton, Row, Stack, Text } from '../index.js';

export function PublishedCard({ url }) {
  const { t } = useTranslation('website');
  return (
    <Card variant="hero" gap={12}>
      <Stack gap={4}>
        <Text variant="overline" color="on-hero-warm">
          {t('published')}
        </Text>
        {url ? (
          <Text selectable variant="strong" color="on-hero">
            {url}
          </Text>
        ) : null}
        <Text variant="caption" color="on-hero-soft">
          {t('publishedHint')}
        </Text>
      </Stack>
      {url ? (
        <Row gap={8} flexWrap="wrap">
          <Button
            compact
            grow
            variant="onHero"
            icon="open-in-new"
            label={t('open')}
            onPress={() => openBrowserAsync(url)}
          />
          <CopyButton grow variant="onHero" label={t('copyLink')} text={url} />
        </Row>
      ) : null}
    </Card>
  );
}
