import { AppText } from '../../components/AppText';
import { Icon, IconCircle } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { EDD_GA_DAYS } from '../../domain/gestation';
import { t } from '../../i18n';

const FONT_SIZE_RATIO = 0.235;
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
  const textStyle = { fontSize: size * FONT_SIZE_RATIO, lineHeight: size * LINE_HEIGHT_RATIO };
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
