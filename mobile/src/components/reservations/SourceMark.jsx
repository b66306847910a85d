import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { corners, useColors } from '../../theme/index.js';
import { Text } from '../index.js';

const SITES = ['airbnb', 'booking', 'vrbo'];

/** The palette entry of a stay's site, if it has one of its own, or else of its source. */
export function sourceColor({ source, siteName }) {
  const site = SITES.find((name) => siteName?.toLowerCase().startsWith(name));
  return site ? `site-${site}` : `source-${source}`;
}

export const sourceName = ({ source, siteName }, t) => siteName || t(`common:source.${source}`);

export function SourceMark({ stay }) {
  const { t } = useTranslation();
  const backgroundColor = useColors()[sourceColor(stay)];
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 }}>
      <View style={{ width: 10, height: 10, borderRadius: corners.round, backgroundColor }} />
      <Text variant="caption" numberOfLines={1}>
        {sourceName(stay, t)}
      </Text>
    </View>
  );
}
