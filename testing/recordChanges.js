/** Builders of valid arguments for `saveChanges`, dated relative to now. */
import { getRelativeDate, getInstantHoursAgo } from './relativeDates';
import { randomInt, randomUUID } from 'node:crypto';

export const buildCreate = (recordType, content) => ({ recordType, id: randomUUID(), content });

/** Returns `[patient, pregnancy]`. */
export function buildRegistration(patientContent, pregnancyContent) {
  const patient = buildCreate('patient', {
    name: 'Siti Aminah',
    nik: `3201${randomInt(1e11, 1e12)}`,
    dob: getRelativeDate(-28 * 365),
    ...patientContent,
  });
  const pregnancy = buildCreate('pregnancy', {
    patientId: patient.id,
    registeredOn: getRelativeDate(-30),
    gravida: 1,
    para: 0,
    abortus: 0,
    lmp: getRelativeDate(-270),
    ...pregnancyContent,
  });
  return [patient, pregnancy];
}

export function buildSessionCreate(pregnancyId, fields = { weightKg: 60 }, type = 'ANC') {
  return buildCreate('session', { pregnancyId, type, date: getInstantHoursAgo(12), fields });
}
