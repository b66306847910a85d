import { useEffect, useRef } from 'react';
import ActionSheet from 'react-native-actions-sheet';

import { useColors } from '../theme/index.js';

export function SheetFrame({ open, onGone, mayClose, style, children }) {
  const colors = useColors();
  const sheet = useRef(null);

  useEffect(() => {
    if (open) sheet.current.show();
    else sheet.current.hide();
  }, [open]);

  return (
    <ActionSheet
      ref={sheet}
      onClose={onGone}
      onRequestClose={mayClose}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.55}
      containerStyle={style}>
      {children}
    </ActionSheet>
  );
}
