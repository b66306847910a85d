import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../store/index.js';
import { Button, Stack, Text } from '../index.js';

/** A button for work that only the server can do. Offline it is disabled and says why. */
export function OnlineButton({ disabled, grow, explain = true, ...rest }) {
  const { t } = useTranslation();
  const online = useIsOnline();
  return (
    <Stack gap={4} flexGrow={grow ? 1 : 0} flexShrink={1}>
      <Button disabled={disabled || !online} {...rest} />
      {!online && explain && (
        <Text variant="caption" style={{ textAlign: 'center' }}>
          {t('needsConnection')}
        </Text>
      )}
    </Stack>
  );
}
