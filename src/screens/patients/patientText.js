import { t } from '../../i18n';

/** "HPL menurut HPHT" or "HPL menurut USG". */
export function getEddLabel({ eddOverride }) {
  return t(eddOverride ? 'patients.detail.eddFromUltrasound' : 'patients.detail.eddFromLmp');
}
