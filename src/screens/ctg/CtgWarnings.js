import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { TONE_ICONS } from '../../constants/theme';
import { t } from '../../i18n';

export function CtgWarningChips({ ctg }) {
  return ctg.warnings.map((code) => (
    <Chip key={code} tone="amber" icon={TONE_ICONS.amber} label={t(`ctg.warnings.${code}.title`)} />
  ));
}

export function CtgWarningBanners({ ctg }) {
  const suffix = ctg.status === 'sent' ? '' : ` ${t('ctg.warnings.canSend')}`;
  return ctg.warnings.map((code) => (
    <Banner
      key={code}
      tone="amber"
      title={`${t(`ctg.warnings.${code}.title`)}.`}
      message={t(`ctg.warnings.${code}.message`) + suffix}
    />
  ));
}
