import { Pressable } from 'react-native';

/** The base of everything that can be pressed: a role, a label and a visible press. */
export function Tappable({ label, role = 'button', disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.45 }]}
      {...rest}
    />
  );
}
