import { corners, sizes, useColors } from '../theme/index.js';
import { Icon } from './Icon';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Segmented({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      alignItems="stretch"
      padding={2}
      borderRadius={corners.control}
      borderWidth={1}
      borderColor="line"
      backgroundColor="card">
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'on-hero' : 'ink-soft';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={{
              flexGrow: 1,
              flexShrink: 1,
              flexDirection: 'row',
              alignItems: 'center',
              justifyContent: 'center',
              gap: 6,
              minHeight: sizes.touch,
              paddingHorizontal: 10,
              borderRadius: corners.control - 3,
              backgroundColor: chosen ? colors.hero : undefined,
            }}>
            {option.icon && <Icon name={option.icon} size={18} color={ink} />}
            <Text variant="label" color={ink} style={{ textAlign: 'center' }}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}
