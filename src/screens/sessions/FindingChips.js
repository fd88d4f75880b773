import { Chip } from '../../components/Chip';
import { TONE_ICONS } from '../../constants/theme';
import { describeLiveFinding } from './sessionText';

export function FindingChips({ findings }) {
  return findings.map((finding) => (
    <Chip
      key={finding.code}
      tone={finding.severity}
      icon={TONE_ICONS[finding.severity]}
      label={describeLiveFinding(finding).title}
    />
  ));
}
