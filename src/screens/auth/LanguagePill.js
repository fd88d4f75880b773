import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { LANGUAGE_NAMES, t, useLanguage } from '../../i18n';
import { LanguageSheet } from './LanguageSheet';

export function LanguagePill() {
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('accounts.language')}: ${languageName}`}
        onPress={handlePress}
        style={styles.target}
      >
        <Row style={styles.pill}>
          <Icon name="language" size={SIZES.smallIcon} />
          <AppText variant="label">{languageName}</AppText>
        </Row>
      </Touchable>
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, alignSelf: 'center', justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
