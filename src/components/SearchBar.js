import { StyleSheet, TextInput } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TEXT_STYLES } from '../constants/theme';
import { t } from '../i18n';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

export function SearchBar({ placeholder, value, onChange, autoFocus }) {
  return (
    <Row style={styles.bar}>
      <Icon name="search" tone="neutral" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={COLORS.placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACING.lg, borderRadius: RADII.pill, backgroundColor: COLORS.surface },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    color: COLORS.text,
    fontSize: TEXT_STYLES.input.fontSize,
  },
});
