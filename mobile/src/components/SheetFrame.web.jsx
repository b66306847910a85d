import { useEffect } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { useColors } from '../theme/index.js';
import { SlideIn } from './SlideIn';

// The phones' sheet would add its animation and gesture libraries, 200 kB, to the browser's script.
export function SheetFrame({ open, onGone, title, mayClose, style, children }) {
  const colors = useColors();
  const dismiss = () => mayClose() && onGone();

  useEffect(() => {
    if (!open) onGone();
  }, [open, onGone]);

  return (
    <Modal transparent aria-label={title} onRequestClose={dismiss}>
      <View style={{ flex: 1, justifyContent: 'flex-end', alignItems: 'center' }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity: 0.55 }]}
        />
        <SlideIn from="below" style={[style, { width: '100%' }]}>
          {children}
        </SlideIn>
      </View>
    </Modal>
  );
}
