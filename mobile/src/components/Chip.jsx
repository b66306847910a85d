import { ScrollView } from 'react-native';

import { corners, sizes } from '../theme/index.js';
import { Icon } from './Icon';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A filter pill. With `menu` it shows that it opens a choice. */
export function Chip({ label, selected = false, icon, menu, onPress }) {
  const ink = selected ? 'on-hero' : 'brand';
  return (
    <Tappable
      label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={{ minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' }}>
      <Row
        gap={4}
        minHeight={38}
        paddingHorizontal={14}
        borderRadius={corners.round}
        borderWidth={1}
        borderColor={selected ? 'hero' : 'line'}
        backgroundColor={selected ? 'hero' : 'card'}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
        {menu && <Icon name="chevron-down" size={16} color={ink} />}
      </Row>
    </Tappable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: sizes.gutter }}>
      {children}
    </ScrollView>
  );
}
