import { Banner } from '../../../components/Banner';
import { describeLiveFinding } from '../sessionText';
import { useReading } from './ReadingProvider';

/** An alert leads with "Rujuk segera", a risk with its name. */
export function FindingBanner({ finding }) {
  const { title, advice } = describeLiveFinding(finding);
  return finding.kind === 'alert' ? (
    <Banner tone="red" icon="emergency" title={advice} message={`${title}.`} />
  ) : (
    <Banner tone={finding.severity} title={`${title}.`} message={advice} />
  );
}

/** The reading's live findings that involve one of `fields`. */
export function FindingBanners({ fields }) {
  const { findings } = useReading();
  return findings
    .filter((finding) => finding.fields.some((field) => fields.includes(field)))
    .map((finding) => <FindingBanner key={finding.code} finding={finding} />);
}
