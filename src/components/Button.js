import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'solid', 'outline' or 'text'. */
export function Button({
  label,
  icon,
  variant = 'solid',
  tone = 'primary',
  isPill,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const toneColor = isDisabled ? COLORS.inputBorder : TONES[tone].color;
  const color = variant === 'solid' ? COLORS.onSolid : toneColor;
  const variantStyles = {
    solid: { backgroundColor: toneColor },
    outline: [styles.outline, { borderColor: toneColor }],
  };
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, variantStyles[variant], isPill && styles.pill, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} size={SIZES.smallIcon} />}
      <AppText variant="emphasis" isCentered style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A round button. It is white without a `tone`, tinted with one, and filled with `isSolid`. */
export function IconButton({ icon, label, tone, isSolid, isDisabled, onPress }) {
  const { color, background } = TONES[tone] ?? { color: COLORS.text, background: COLORS.surface };
  const toneColor = isDisabled ? COLORS.inputBorder : color;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.iconButton, { backgroundColor: isSolid ? toneColor : background }]}
    >
      <Icon name={icon} color={isSolid ? COLORS.onSolid : toneColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  outline: { borderWidth: 1, backgroundColor: COLORS.surface },
  pill: { borderRadius: RADII.pill },
  iconButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
