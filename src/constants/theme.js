export const COLORS = {
  gradient: ['#FFD6DE', '#ECEBFB', '#D8F7DE'],
  surface: '#FFFFFF',
  inset: '#F5F8FF',
  divider: '#E4E9F2',
  inputBorder: '#8A94A6',
  placeholder: '#6B7280',
  text: '#2E3A59',
  secondaryText: '#4B5563',
  onSolid: '#FFFFFF',
  ring: '#4A90E2',
  secondSeries: '#6A4FB6',
  lightSeries: '#A8CEFF',
  referenceBand: '#DFECE0',
  logoCenter: '#FF9A9E',
  backdrop: '#2E3A5980',
  snackbarAction: '#A8CEFF',
};

/** Each tone is a text colour and its tinted background, with a contrast of 4.5:1 or more. */
export const TONES = {
  primary: { color: '#1565C0', background: '#E8F1FC' },
  accent: { color: '#C2185B', background: '#FFF0F3' },
  red: { color: '#C62828', background: '#FFEBEE' },
  amber: { color: '#B45309', background: '#FFF3E0' },
  green: { color: '#2E7D32', background: '#E8F5E9' },
  neutral: { color: '#4B5563', background: '#F1F3F8' },
};

/** The icon that repeats a tone's meaning without colour. */
export const TONE_ICONS = {
  primary: 'info-outline',
  accent: 'info-outline',
  red: 'warning',
  amber: 'error-outline',
  green: 'check',
  neutral: 'info-outline',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { card: 20, row: 16, button: 14, input: 12, chip: 12, pill: 999 };

export const SIZES = { touchTarget: 48, icon: 24, smallIcon: 20, chipIcon: 15, fab: 56 };

/** The FAB's distance from the bottom while a snackbar shows. */
export const RAISED_FAB_OFFSET = 84;

/** The bottom padding that keeps a list's last row clear of the FAB, also when it is raised. */
export const FAB_CLEARANCE = RAISED_FAB_OFFSET + SIZES.fab + SPACING.sm;

export const TEXT_STYLES = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  measurement: { fontSize: 20, lineHeight: 26, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  emphasis: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  input: { fontSize: 16, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 14, lineHeight: 20, color: COLORS.secondaryText },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, color: COLORS.secondaryText },
};

export const SHADOWS = {
  card: { boxShadow: '0 1px 4px #2E3A591A' },
  bar: { boxShadow: '0 -1px 6px #2E3A591A' },
  fab: { boxShadow: '0 4px 10px #1565C04D' },
};
