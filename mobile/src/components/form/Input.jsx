import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat.js';
import { sizes, typeface, useColors } from '../../theme/index.js';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useBoxStyle } from './FieldFrame';

const verbatim = { autoCapitalize: 'none', autoCorrect: false };

const keyboards = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { multiline: true, textAlignVertical: 'top' },
  address: {
    multiline: true,
    textAlignVertical: 'top',
    autoCapitalize: 'words',
    autoCorrect: false,
  },
  email: { ...verbatim, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  password: verbatim,
  code: { autoCapitalize: 'characters', autoCorrect: false },
  verbatim,
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
};

const heights = { multiline: 96, address: 72 };

function TextBox({ label, variant = 'text', value, onChange, onBlur, ...rest }) {
  const { error, icon, suffix, trailing, disabled, ...inputProps } = rest;
  const { t } = useTranslation();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useBoxStyle({ error, focused });

  return (
    <View style={[box, icon && { paddingLeft: 14 }, disabled && { backgroundColor: colors.page }]}>
      {icon && <Icon name={icon} size={20} color="ink-soft" />}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        readOnly={disabled}
        secureTextEntry={variant === 'password' && !revealed}
        placeholderTextColor={colors['ink-soft']}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: heights[variant] ?? sizes.control - 2,
          paddingLeft: icon ? 8 : 14,
          paddingRight: suffix ? 4 : 14,
          paddingVertical: 14,
          fontFamily: typeface,
          // Below 16, Safari on an iPhone zooms the page in.
          fontSize: 16,
          color: colors[disabled ? 'ink-soft' : 'ink'],
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
        {...keyboards[variant]}
        {...inputProps}
      />
      {suffix ? (
        <Text color="ink-soft" style={{ flexShrink: 0, paddingRight: 14 }}>
          {suffix}
        </Text>
      ) : null}
      {variant === 'password' && (
        <IconButton
          variant="plain"
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'conceal' : 'reveal')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {trailing}
    </View>
  );
}

const STORED_DECIMAL = /^-?\d+\.\d+$/;

/** Shows a stored '80.50' with the language's decimal mark. What is typed stays as it was typed. */
function DecimalBox({ value, onChange, ...rest }) {
  const mark = useFormat().number(0.5)[1];
  const [typed, setTyped] = useState(null);
  const isStored = value !== typed && STORED_DECIMAL.test(value);

  function change(text) {
    setTyped(text);
    onChange(text);
  }

  return (
    <TextBox
      {...rest}
      value={isStored ? String(value).replace('.', mark) : value}
      onChange={change}
    />
  );
}

export function Input(props) {
  return props.variant === 'decimal' ? <DecimalBox {...props} /> : <TextBox {...props} />;
}

export function SearchBox({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Input
      variant="verbatim"
      role="searchbox"
      enterKeyHint="search"
      icon="magnify"
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      trailing={
        value ? (
          <IconButton
            variant="plain"
            icon="close"
            label={t('clear')}
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}
