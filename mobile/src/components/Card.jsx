import { styled } from '@tamagui/core';
import { Children, Fragment, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { corners, lifts } from '../theme/index.js';
import { Divider, Row, Stack } from './layout';
import { PlainView } from './plain';
import { Text } from './Text';

const LONG_TITLE = 24;
const ROWS_ON_A_SCREEN = 10;

export const Card = styled(Stack, {
  padding: 16,
  gap: 16,
  borderRadius: corners.card,
  borderWidth: 1,
  borderColor: 'line',
  backgroundColor: 'card',
  boxShadow: lifts.card,
  variants: {
    variant: {
      price: { backgroundColor: 'price', borderColor: 'price-line', gap: 8 },
      hero: { backgroundColor: 'hero', borderColor: 'hero', padding: 20 },
    },
  },
});

/** A card of rows with a line between them. Those out of sight are drawn after the first frame. */
export function RowCard({ children }) {
  const rows = Children.toArray(children);
  const drawn = useDeferredValue(
    Infinity,
    rows.length > ROWS_ON_A_SCREEN ? ROWS_ON_A_SCREEN : Infinity,
  );
  return (
    <Card padding={0} gap={0} overflow="hidden">
      {rows.slice(0, drawn).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider marginHorizontal={16} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Hero({ overline, title, subtitle, trailing, children }) {
  return (
    <Card variant="hero">
      <Row gap={12} alignItems="flex-start">
        <Stack flex={1} gap={4}>
          {overline ? (
            <Text variant="overline" color="on-hero-warm" numberOfLines={2}>
              {overline}
            </Text>
          ) : null}
          <Text variant={title.length > LONG_TITLE ? 'heading' : 'title'} color="on-hero">
            {title}
          </Text>
          {subtitle ? <Text color="on-hero-soft">{subtitle}</Text> : null}
        </Stack>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

export function Section({ title, hint, action, children }) {
  return (
    <PlainView style={styles.section}>
      <PlainView style={styles.words}>
        <PlainView style={styles.titleLine}>
          <Text variant="heading">{title}</Text>
          {action}
        </PlainView>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </PlainView>
      {children}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, marginTop: 4 },
  words: { gap: 2, paddingLeft: 4 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
});
