import { useContext, useEffect, useRef } from 'react';

import { Card } from '../../components/Card';
import { FormContext } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { getExpectedLochia, getKfCode, KF_WINDOWS } from '../../domain/postnatal';
import { t } from '../../i18n';
import { formatValueWithoutUnit, getFieldLabel } from '../../i18n/clinicalText';
import { ChoiceField } from './form/ChoiceField';
import { DangerSignsCard } from './form/DangerSignsCard';
import { FindingBanners } from './form/FindingBanners';
import { MeasurementField } from './form/MeasurementField';
import { useReadingField } from './form/ReadingProvider';
import { BloodPressureFields, PulseAndTemperatureFields } from './form/VitalFields';

/** The selection follows the session's date when that moves into another KF window. */
function KfField({ postnatalDay }) {
  const { setValue } = useContext(FormContext);
  const { name, value } = useReadingField('pncVisit');
  const expectedCode = getKfCode(postnatalDay);
  const appliedCodeRef = useRef(expectedCode);
  const kfWindow = KF_WINDOWS.find(({ code }) => code === (value ?? expectedCode));

  useEffect(() => {
    if (appliedCodeRef.current !== expectedCode) setValue(name, expectedCode);
    appliedCodeRef.current = expectedCode;
  }, [expectedCode, name, setValue]);

  const hint = t('sessions.hints.kfWindow', kfWindow);
  return <ChoiceField field="pncVisit" columnCount={4} hint={hint} isRequired />;
}

function LochiaField({ postnatalDay }) {
  const value = formatValueWithoutUnit('lochia', getExpectedLochia(postnatalDay));
  const hint = t('sessions.hints.expectedLochia', { day: postnatalDay, value });
  return <ChoiceField field="lochia" hint={hint} />;
}

function ContraceptionField({ isLoss }) {
  const { schema } = useReadingField('contraception');
  const methods = schema.options.filter((method) => !isLoss || method !== 'lactational');
  return <ChoiceField field="contraception" optionValues={methods} />;
}

export function PncFields({ postnatalDay, isLoss }) {
  return (
    <>
      <Card>
        <KfField postnatalDay={postnatalDay} />
      </Card>
      <Card title={t('sessions.sections.vitalSigns')}>
        <BloodPressureFields />
        <PulseAndTemperatureFields />
      </Card>
      <Card title={t('sessions.sections.recovery')}>
        <LochiaField postnatalDay={postnatalDay} />
        <ChoiceField field="involution" />
        {!isLoss && <ChoiceField field="breastfeeding" />}
        <MeasurementField field="hbGdl" />
        <FindingBanners fields={['hbGdl']} />
      </Card>
      <DangerSignsCard />
      <Card title={t('sessions.sections.care')}>
        <ContraceptionField isLoss={isLoss} />
        <TextField name="notes" label={getFieldLabel('notes')} multiline />
      </Card>
    </>
  );
}
