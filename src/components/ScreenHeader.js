import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../constants/theme';
import { t } from '../i18n';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';

export function ScreenHeader({ title, subtitle, trailing, hasBackButton }) {
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Column isExpanded>
        <AppText variant={hasBackButton ? 'title' : 'display'} role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget + SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
