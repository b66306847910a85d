import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useClosingGuard } from '../hooks/useLeaveGuard.js';
import { corners, sizes, useColors } from '../theme/index.js';
import { Button, IconButton } from './Button';
import { FormScroll } from './FormScroll';
import { Row, Stack } from './layout';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

// The phones' frame holds on to the handlers of an earlier render.
function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}

// It is asked inside the sheet, since iOS cannot open a second one over it.
function DiscardQuestion({ onDiscard, onKeep }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="strong" role="alert">
        {t('discard.title')}
      </Text>
      <Button variant="destructive" label={t('discard.yes')} onPress={onDiscard} />
      <Button variant="outline" label={t('discard.no')} onPress={onKeep} />
    </>
  );
}

function ShownSheet({ open, onGone, title, scroll = true, unsaved, footer, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const [dismissed, setDismissed] = useState(false);
  const [asking, setAsking] = useState(false);
  const isUnsaved = useLatest(unsaved);

  useClosingGuard(unsaved);
  useLayoutEffect(() => void Keyboard.dismiss(), [asking]);

  function mayClose() {
    setAsking(Boolean(isUnsaved.current));
    return !isUnsaved.current;
  }

  const bottom = asking ? (
    <DiscardQuestion onDiscard={() => setDismissed(true)} onKeep={() => setAsking(false)} />
  ) : (
    footer
  );

  return (
    <SheetFrame
      open={open && !dismissed}
      onGone={onGone}
      title={title}
      mayClose={mayClose}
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
            onPress={() => mayClose() && setDismissed(true)}
          />
        </Row>
        {scroll ? (
          <FormScroll contentContainerStyle={{ gap: 16, paddingHorizontal: 20, paddingBottom: 4 }}>
            {children}
          </FormScroll>
        ) : (
          children
        )}
        {bottom && (
          <Stack gap={8} paddingHorizontal={20} paddingTop={16}>
            {bottom}
          </Stack>
        )}
      </Stack>
    </SheetFrame>
  );
}

/**
 * `onClose` runs once the sheet has gone, whether it was dismissed or `open` went false. While
 * `unsaved`, it asks before it is dismissed.
 */
export function Sheet({ open, onClose, ...content }) {
  const [shown, setShown] = useState(false);
  const latestOnClose = useLatest(onClose);

  const onGone = useCallback(() => {
    setShown(false);
    latestOnClose.current();
  }, [latestOnClose]);

  if (open && !shown) setShown(true);
  return shown ? <ShownSheet open={open} onGone={onGone} {...content} /> : null;
}
