import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes, useColors } from '../../../theme/index.js';
import { Icon, Row, Text } from '../../index.js';
import { SourceMark, sourceName } from '../SourceMark';
import { BAR_LOOKS, outlineOf } from './Bar';

const swatch = {
  width: 26,
  height: 18,
  borderRadius: 6,
  alignItems: 'center',
  justifyContent: 'center',
};

/** Explains the kinds of bar, and the colours of the `stays` in view. */
export function Legend({ stays }) {
  const { t } = useTranslation('reservations');
  const colors = useColors();
  const oneOfEach = new Map(stays.map((stay) => [stay.siteName || stay.source, stay])).values();
  const bySource = new Map([...oneOfEach].map((stay) => [sourceName(stay, t), stay]));
  const names = {
    pending: t('common:status.pending'),
    block: t('calendar.closed'),
    conflict: t('conflict.mark'),
  };
  return (
    <Row flexWrap="wrap" columnGap={16} rowGap={8} padding={sizes.gutter}>
      {Object.entries(BAR_LOOKS).map(([kind, look]) => (
        <Row key={kind} gap={6}>
          <View style={[swatch, outlineOf(look, colors)]}>
            <Icon name={look.icon} size={11} color={look.ink} />
          </View>
          <Text variant="caption">{names[kind]}</Text>
        </Row>
      ))}
      {[...bySource.keys()].sort().map((name) => (
        <SourceMark key={name} stay={bySource.get(name)} />
      ))}
    </Row>
  );
}
