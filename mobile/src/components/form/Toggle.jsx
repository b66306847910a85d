import { corners, sizes } from '../../theme/index.js';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** A switch whose whole line can be pressed. */
export function Toggle({ label, hint, value, onChange, disabled }) {
  return (
    <Tappable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: sizes.touch }}>
      <Stack flex={1}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
      <Row
        width={52}
        padding={3}
        justifyContent={value ? 'flex-end' : 'flex-start'}
        borderRadius={corners.round}
        backgroundColor={value ? 'brand' : 'line-strong'}>
        <Row
          width={26}
          height={26}
          justifyContent="center"
          borderRadius={corners.round}
          backgroundColor="card">
          {value ? <Icon name="check" size={16} color="brand" /> : null}
        </Row>
      </Row>
    </Tappable>
  );
}
