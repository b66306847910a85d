import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePrompts } from '../services/prompts.js';
import { corners, lifts, sizes } from '../theme/index.js';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const ABOVE_THE_BARS = 96;

// The answer is given only once the sheet has gone: iOS cannot open a second one before that.
function Question({ question }) {
  const { t } = useTranslation();
  const { title, message, options, confirmLabel, cancelLabel, destructive, answer } = question;
  const [open, setOpen] = useState(true);
  const chosen = useRef(undefined);

  function pick(value) {
    chosen.current = value;
    setOpen(false);
  }

  return (
    <Sheet open={open} title={title} onClose={() => answer(chosen.current)}>
      {message ? <Text>{message}</Text> : null}
      {options ? (
        <Stack marginHorizontal={-12}>
          {options.map((option) => (
            <OptionRow key={option.label} option={option} onPress={() => pick(option.value)} />
          ))}
        </Stack>
      ) : (
        <Stack gap={8}>
          <Button
            variant={destructive ? 'destructive' : 'main'}
            label={confirmLabel}
            onPress={() => pick(true)}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('cancel')}
            onPress={() => pick(false)}
          />
        </Stack>
      )}
    </Sheet>
  );
}

function Toast({ toast }) {
  const { top, bottom } = useSafeAreaInsets();
  const failed = toast.tone === 'bad';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => usePrompts.setState({ toast: null }), toast.duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SlideIn
      from={failed ? 'above' : 'below'}
      style={{
        position: 'absolute',
        // A failure often comes while the keyboard covers the bottom.
        ...(failed ? { top: top + 12 } : { bottom: bottom + ABOVE_THE_BARS }),
        left: sizes.gutter,
        right: sizes.gutter,
        alignItems: 'center',
        pointerEvents: 'none',
      }}>
      <Row
        role={failed ? 'alert' : 'status'}
        gap={10}
        maxWidth="100%"
        paddingVertical={12}
        paddingHorizontal={16}
        borderRadius={corners.control}
        backgroundColor={failed ? 'bad' : 'ink'}
        boxShadow={lifts.floating}>
        <Icon name={failed ? 'alert-circle' : 'check-circle'} size={20} color="page" />
        <Text variant="strong" color="page">
          {toast.message}
        </Text>
      </Row>
    </SlideIn>
  );
}

export function PromptHost() {
  const question = usePrompts((state) => state.questions[0]);
  const toast = usePrompts((state) => state.toast);
  useEffect(() => () => usePrompts.setState(usePrompts.getInitialState()), []);
  return (
    <>
      {question && <Question key={question.key} question={question} />}
      {toast && <Toast toast={toast} />}
    </>
  );
}
