// Records as the store holds them. The defaults are a woman of 27 without a risk factor, who is
// at 31w5d on the default clock.
import { getDateAtGaDays } from '../src/domain/gestation';
import { assessEpisode } from '../src/domain/assessPregnancy';
import { addDays, toCalendarDate } from '../src/domain/calendarDates';

function formatId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export const MIDWIFE_ID = formatId(1);
export const PATIENT_ID = formatId(2);
export const PREGNANCY_ID = formatId(3);

const DEFAULT_GA_DAYS = 222;

let lastIdNumber = 100;

function createId() {
  lastIdNumber += 1;
  return formatId(lastIdNumber);
}

/** Returns the ISO instant of `time` ('HH:mm') on `date` in Asia/Jakarta. */
export function buildInstant(time, date = '2027-01-09') {
  return new Date(`${date}T${time}:00+07:00`).toISOString();
}

/** Returns `{ now, today, timeZone }`; by default 9 January 2027 at 10:00 in Asia/Jakarta. */
export function buildClock(instant = buildInstant('10:00'), timeZone = 'Asia/Jakarta') {
  return { now: new Date(instant), today: toCalendarDate(instant, timeZone), timeZone };
}

function buildRecord(recordType, content) {
  return {
    recordType,
    id: createId(),
    patientId: PATIENT_ID,
    revision: 1,
    createdBy: MIDWIFE_ID,
    createdAt: buildInstant('09:00'),
    updatedBy: MIDWIFE_ID,
    updatedAt: buildInstant('09:00'),
    ...content,
  };
}

function buildPregnancyChild(recordType, defaults, overrides) {
  return buildRecord(recordType, { pregnancyId: PREGNANCY_ID, ...defaults, ...overrides });
}

function buildPatient({ id = PATIENT_ID, ...overrides } = {}) {
  return buildRecord('patient', {
    id,
    patientId: id,
    ownerId: MIDWIFE_ID,
    name: 'Siti Rahmawati',
    nik: '3201015005990001',
    dob: '1999-05-10',
    heightCm: 156,
    archived: false,
    ...overrides,
  });
}

export function buildPregnancy(overrides) {
  return buildRecord('pregnancy', {
    id: PREGNANCY_ID,
    registeredOn: '2026-08-01',
    gravida: 2,
    para: 1,
    abortus: 0,
    lmp: '2026-06-01',
    hasPreviousCaesarean: false,
    ...overrides,
  });
}

/** Returns an ANC session, unless `overrides.type` names another type. */
export function buildSession(overrides) {
  const defaults = {
    type: 'ANC',
    date: buildInstant('09:00'),
    fields: {},
    voided: false,
    amendments: [],
  };
  return buildPregnancyChild('session', defaults, overrides);
}

/** Returns ANC sessions of the default pregnancy from `{ [gaDays]: fields }`, oldest first. */
export function buildAncSessions(fieldsByGaDays) {
  return Object.entries(fieldsByGaDays).map(([gaDays, fields]) => {
    const date = getDateAtGaDays(buildPregnancy(), Number(gaDays));
    return buildSession({ date: buildInstant('09:00', date), fields });
  });
}

export function buildObservation(overrides) {
  return { id: createId(), observedAt: buildInstant('09:00'), ...overrides };
}

/** Returns an INC session admitted at 03:00, with observations given as `{ 'HH:mm': values }`. */
export function buildLabour(valuesByTime = {}, fields = {}) {
  const observations = Object.entries(valuesByTime).map(([time, values]) =>
    buildObservation({ observedAt: buildInstant(time), ...values }),
  );
  return buildSession({
    type: 'INC',
    date: buildInstant('03:00'),
    fields: { observations, ...fields },
  });
}

export function buildManualRisk(overrides) {
  const defaults = {
    code: 'diabetes',
    active: true,
    detectedAt: buildInstant('09:00'),
    isDismissed: false,
  };
  return buildPregnancyChild('manualRisk', defaults, overrides);
}

export function buildVisit(overrides) {
  const defaults = {
    ownerId: MIDWIFE_ID,
    dueAt: buildInstant('11:00'),
    kind: 'ANC',
    status: 'planned',
    reminder: true,
  };
  return buildPregnancyChild('visit', defaults, overrides);
}

export function buildReferral(overrides) {
  const defaults = {
    referredAt: buildInstant('09:30'),
    destination: 'RSUD Cibinong',
    reason: 'Hipertensi berat',
    isRefused: false,
  };
  return buildPregnancyChild('referral', defaults, overrides);
}

export function buildCtgConclusion(overrides) {
  const defaults = {
    consultationId: createId(),
    ctgId: createId(),
    recordedAt: buildInstant('08:00'),
    conclusion: 'reassuring',
    advice: 'Lanjutkan pemantauan rutin.',
    obstetricianName: 'dr. Ratna, SpOG',
    answeredAt: buildInstant('09:00'),
    isWithdrawn: false,
  };
  return buildPregnancyChild('ctgConclusion', defaults, overrides);
}

/** Returns an episode. `patient` and `pregnancy` are overrides; the other keys are record arrays. */
export function buildEpisode({ patient, pregnancy, ...records } = {}) {
  const patientRecord = buildPatient(patient);
  return {
    patient: patientRecord,
    pregnancy: buildPregnancy({ patientId: patientRecord.id, ...pregnancy }),
    sessions: [],
    manualRisks: [],
    visits: [],
    referrals: [],
    ctgConclusions: [],
    ...records,
  };
}

/** Returns the caseload entry of an episode at `gaDays` on the default clock; null is undated. */
export function buildEntry({ gaDays = DEFAULT_GA_DAYS, pregnancy, ...content } = {}) {
  const clock = buildClock();
  const lmp = gaDays === null ? null : addDays(clock.today, -gaDays);
  const episode = buildEpisode({ ...content, pregnancy: { lmp, ...pregnancy } });
  return { episode, assessment: assessEpisode(episode, clock) };
}
