import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';

import { corners, sizes, useColors } from '../theme/index.js';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { Text } from './Text';

/** `onClose` runs once the sheet has slid away, whether it was dismissed or `open` went false. */
export function Sheet({ open, onClose, title, scroll = true, unsaved, footer, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const sheet = useRef(null);
  const shown = useRef(false);
  // The library calls the handler that it had when the slide began.
  const latestOnClose = useRef(onClose);

  useEffect(() => {
    latestOnClose.current = onClose;
  });

  useEffect(() => {
    if (open === shown.current) return;
    shown.current = open;
    if (open) sheet.current.show();
    else sheet.current.hide();
  }, [open]);

  return (
    <ActionSheet
      ref={sheet}
      onClose={() => {
        shown.current = false;
        latestOnClose.current();
      }}
      // A stray tap beside the sheet must not throw typing away.
      closeOnTouchBackdrop={!unsaved}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.55}
      containerStyle={{
        maxWidth: sizes.column,
        backgroundColor: colors.card,
        borderTopLeftRadius: corners.card,
        borderTopRightRadius: corners.card,
      }}>
      <Stack maxHeight={height * 0.86} flexShrink={1} paddingBottom={16}>
        <Row gap={12} padding={12} paddingLeft={20}>
          <Text variant="heading" style={{ flex: 1 }}>
            {title}
          </Text>
          <IconButton
            variant="soft"
            icon="close"
            label={t('close')}
            onPress={() => sheet.current.hide()}
          />
        </Row>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 16, paddingHorizontal: 20, paddingBottom: 4 }}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <Stack gap={8} paddingHorizontal={20} paddingTop={16}>
            {footer}
          </Stack>
        )}
      </Stack>
    </ActionSheet>
  );
}
