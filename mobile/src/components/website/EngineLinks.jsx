import { useTranslation } from 'react-i18next';

import { CopyButton, Row, Stack, Text } from '../index.js';

export function EngineLinks({ url }) {
  const { t } = useTranslation('website');
  const embed = `<iframe src="${url}" title="${t('engine.frameTitle')}" style="width:100%;height:760px;border:0"></iframe>`;
  return (
    <Stack gap={8}>
      <Text selectable color="brand">
        {url}
      </Text>
      <Row gap={8} flexWrap="wrap">
        <CopyButton grow label={t('copyLink')} text={url} />
        <CopyButton grow icon="code-tags" label={t('engine.copyEmbed')} text={embed} />
      </Row>
    </Stack>
  );
}
