import { StyleSheet } from 'react-native';

// react-native-web gives every View and Text a dozen hooks, for touch, measuring and refs, and a
// paint layer of its own. These only show things, so they are bare elements with the same styles.

function styled(...list) {
  const [className, style] = StyleSheet(list);
  return { className, style };
}

export const PlainView = ({ style, testID, ...rest }) => (
  <div data-testid={testID} {...styled(styles.view, style)} {...rest} />
);

export function PlainText({ style, numberOfLines: lines, selectable, ...props }) {
  const { allowFontScaling, maxFontSizeMultiplier, ...rest } = props;
  const cut = lines === 1 ? styles.oneLine : lines && [styles.lines, { WebkitLineClamp: lines }];
  return (
    <div
      dir="auto"
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...styled(styles.text, cut, selectable && styles.selectable, style)}
      {...rest}
    />
  );
}

const box = { boxSizing: 'border-box' };
const clipped = { minWidth: 0, maxWidth: '100%', overflow: 'clip', textOverflow: 'ellipsis' };

const styles = StyleSheet.create({
  view: {
    ...box,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minWidth: 0,
    borderWidth: 0,
    borderStyle: 'solid',
  },
  text: { ...box, textAlign: 'start', whiteSpace: 'pre-wrap', wordWrap: 'break-word' },
  oneLine: { ...clipped, whiteSpace: 'nowrap' },
  lines: { ...clipped, display: '-webkit-box', WebkitBoxOrient: 'vertical' },
  selectable: { userSelect: 'text' },
});
