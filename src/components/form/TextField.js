import { useState } from 'react';

import { parseEmail, parsePhoneNumber, removeSeparators } from '../../domain/parsing';
import { t } from '../../i18n';
import { formatPhoneNumber } from '../../i18n/format';
import { IconButton } from '../Button';
import { InputField } from './InputField';

const PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: {
    parseText: (text) => parseEmail(text) || null,
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: {
    parseText: (text) => parsePhoneNumber(text.trim()) || null,
    formatValue: formatPhoneNumber,
    inputMode: 'tel',
  },
  digits: { parseText: (text) => removeSeparators(text) || null, inputMode: 'numeric' },
  identifier: {
    parseText: (text) => removeSeparators(text).toUpperCase() || null,
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
};

/** `kind` selects the keypad and how the text is read. */
export function TextField({ kind = 'text', ...fieldProps }) {
  return (
    <InputField
      parseText={(text) => text.trim() || null}
      {...PROPS_BY_KIND[kind]}
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <InputField
      parseText={(text) => text || null}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={t(isVisible ? 'common.form.hidePassword' : 'common.form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
