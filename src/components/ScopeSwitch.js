import { t } from '../i18n';
import { setScope, useScope } from '../store/scopeStore';
import { SegmentedControl } from './SegmentedControl';

/** Chooses between her patients and the facility's. A midwife who works alone does not see it. */
export function ScopeSwitch() {
  const { scope, isSharedFacility } = useScope();
  if (!isSharedFacility) return null;
  const options = ['mine', 'all'].map((value) => ({ value, label: t(`common.scope.${value}`) }));
  return <SegmentedControl options={options} value={scope} onChange={setScope} />;
}
