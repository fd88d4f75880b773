import { AppText } from '../../components/AppText';
import { Icon, IconCircle } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { EDD_GA_DAYS } from '../../domain/gestation';
import { getLanguage, t } from '../../i18n';

/** Relative to the ring's size. "32w4d" needs a smaller font than "32+4". */
const FONT_SIZE_RATIOS = { id: 0.235, en: 0.21 };
const LINE_HEIGHT_RATIO = 0.3;

/** The gestational age in a ring, or an icon once the pregnancy has ended or is closed. */
export function GestationRing({ assessment: { status, gaDays, isLoss }, size, caption }) {
  if (status === 'closed') return <IconCircle name="folder" tone="neutral" size={size} />;
  if (status === 'postnatal') {
    return <IconCircle name={isLoss ? 'spa' : 'child-friendly'} tone="accent" size={size} />;
  }
  // A negative age means that the phone's date is before the LMP.
  if (gaDays === null || gaDays < 0) {
    return (
      <ProgressRing progress={0} size={size}>
        <Icon name="question-mark" tone="neutral" size={size / 3} />
      </ProgressRing>
    );
  }
  const textStyle = {
    fontSize: size * FONT_SIZE_RATIOS[getLanguage()],
    lineHeight: size * LINE_HEIGHT_RATIO,
  };
  return (
    <ProgressRing progress={gaDays / EDD_GA_DAYS} size={size}>
      <AppText isBold allowFontScaling={false} style={textStyle}>
        {t('patients.ringAge', { weeks: Math.floor(gaDays / 7), days: gaDays % 7 })}
      </AppText>
      {caption && (
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {caption}
        </AppText>
      )}
    </ProgressRing>
  );
}
