import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { corners, usePaletteStyles } from '../../theme/index.js';
import { Text } from '../index.js';
import { PlainView } from '../plain';

const SITES = ['airbnb', 'booking', 'vrbo'];

/** The palette entry of a stay's site, if it has one of its own, or else of its source. */
export function sourceColor({ source, siteName }) {
  const site = SITES.find((name) => siteName?.toLowerCase().startsWith(name));
  return site ? `site-${site}` : `source-${source}`;
}

export const sourceName = ({ source, siteName }, t) => siteName || t(`common:source.${source}`);

const Mark = memo(function Mark(origin) {
  const { t } = useTranslation();
  const { ground } = usePaletteStyles();
  return (
    <PlainView style={styles.mark}>
      <PlainView style={[styles.dot, ground[sourceColor(origin)]]} />
      <Text variant="caption" numberOfLines={1}>
        {sourceName(origin, t)}
      </Text>
    </PlainView>
  );
});

export const SourceMark = ({ stay }) => <Mark source={stay.source} siteName={stay.siteName} />;

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: corners.round },
});
