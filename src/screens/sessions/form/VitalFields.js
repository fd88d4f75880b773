import { FieldRow } from '../../../components/form/Field';
import { FindingBanners } from './FindingBanners';
import { MeasurementField } from './MeasurementField';

export function BloodPressureFields({ autoFocus }) {
  return (
    <>
      <FieldRow>
        <MeasurementField field="bpSys" autoFocus={autoFocus} />
        <MeasurementField field="bpDia" />
      </FieldRow>
      <FindingBanners fields={['bpSys', 'bpDia', 'pulseBpm']} />
    </>
  );
}

export function PulseAndTemperatureFields() {
  return (
    <>
      <FieldRow>
        <MeasurementField field="pulseBpm" />
        <MeasurementField field="temperatureC" />
      </FieldRow>
      <FindingBanners fields={['temperatureC']} />
    </>
  );
}
