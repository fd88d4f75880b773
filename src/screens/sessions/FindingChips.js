import { Chip } from '../../components/Chip';
import { TONE_ICONS } from '../../constants/theme';
import { describeFinding } from '../../i18n/clinicalText';

export function FindingChips({ findings }) {
  return findings.map((finding) => (
    <Chip
      key={finding.code}
      tone={finding.severity}
      icon={TONE_ICONS[finding.severity]}
      label={describeFinding(finding).title}
    />
  ));
}
