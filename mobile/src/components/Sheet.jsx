import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useClosingGuard } from '../hooks/useLeaveGuard.js';
import { corners, sizes, useColors } from '../theme/index.js';
import { IconButton } from './Button';
import { FormScroll } from './FormScroll';
import { Row, Stack } from './layout';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

function ShownSheet({ open, onGone, title, scroll = true, unsaved, footer, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const [dismissed, setDismissed] = useState(false);

  useClosingGuard(unsaved);
  useLayoutEffect(() => void Keyboard.dismiss(), []);

  return (
    <SheetFrame
      open={open && !dismissed}
      onGone={onGone}
      title={title}
      unsaved={unsaved}
      style={{
        maxWidth: sizes.column,
        backgroundColor: colors.card,
        borderTopLeftRadius: corners.card,
        borderTopRightRadius: corners.card,
      }}>
      <Stack maxHeight={height * 0.86} flexShrink={1} paddingBottom={16}>
        <Row gap={12} padding={12} paddingLeft={20}>
          <Text variant="heading" style={{ flex: 1, minWidth: 0 }}>
            {title}
          </Text>
          <IconButton
            variant="soft"
            icon="close"
            label={t('close')}
            onPress={() => setDismissed(true)}
          />
        </Row>
        {scroll ? (
          <FormScroll contentContainerStyle={{ gap: 16, paddingHorizontal: 20, paddingBottom: 4 }}>
            {children}
          </FormScroll>
        ) : (
          children
        )}
        {footer && (
          <Stack gap={8} paddingHorizontal={20} paddingTop={16}>
            {footer}
          </Stack>
        )}
      </Stack>
    </SheetFrame>
  );
}

/**
 * `onClose` runs once the sheet has gone, whether it was dismissed or `open` went false. While
 * `unsaved`, a stray tap beside the sheet does not dismiss it.
 */
export function Sheet({ open, onClose, ...content }) {
  const [shown, setShown] = useState(false);
  // A frame holds on to the handler that it had when it began to slide away.
  const latestOnClose = useRef(onClose);

  useLayoutEffect(() => {
    latestOnClose.current = onClose;
  });

  const onGone = useCallback(() => {
    setShown(false);
    latestOnClose.current();
  }, []);

  if (open && !shown) setShown(true);
  return shown ? <ShownSheet open={open} onGone={onGone} {...content} /> : null;
}
