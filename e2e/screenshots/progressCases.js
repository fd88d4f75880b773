// Arguments for `seedEpisode`.
import { randomUUID } from 'node:crypto';

import { buildAncPayload, getRelativeDate, getRelativeInstant } from '../support/records';

export const LONG_NAME = 'Raden Ayu Siti Nurhaliza Kusumawardhani Prameswari Wulandari';

const FIRST_CONTACT_FIELDS = {
  isSeenByDoctor: true,
  ttStatus: 'T2',
  hivResult: 'non_reactive',
  syphilisResult: 'non_reactive',
  hbsagResult: 'non_reactive',
};

const ANC_COLUMNS = [
  'bpSys',
  'bpDia',
  'weightKg',
  'fundalCm',
  'fhrBpm',
  'hbGdl',
  'muacCm',
  'ironTabletCount',
];
const ANC_ROWS_BY_GA_DAYS = {
  63: [114, 72, 55, null, null, 11.8, 25.5, 30],
  112: [118, 76, 56.5, 15, 152, null, null, 60],
  165: [128, 84, 59.5, 23, 148, 10.2, 26, 30],
  228: [150, 95, 63.4, 31, 144, null, null, null],
  242: [136, 86, 64.5, 33, 140, 11.2, null, 30],
  256: [130, 84, 65.4, 34, 142, null, null, 30],
  263: [128, 82, 66, 35, 138, null, null, null],
};

const LABOUR_COLUMNS = [
  'fhrBpm',
  'contractionCount',
  'contractionDurationSec',
  'dilationCm',
  'descentFifths',
  'bpSys',
  'bpDia',
  'membranes',
];
const LABOUR_ROWS_BY_TIME = {
  '01:00': [140, 2, 18, 4, 4, 120, 80, 'intact'],
  '01:30': [146, 3, 25],
  '02:00': [138, 3, 30],
  '03:00': [134, 3, 35],
  '04:00': [166, 3, 40],
  '05:00': [148, 4, 45, 7, 2, 124, 82, 'clear'],
  '06:00': [140, 4, 45],
  '07:30': [136, 5, 50, 10, 0],
};

function buildFields(columns, row) {
  return Object.fromEntries(row.map((value, index) => [columns[index], value]));
}

/** A pregnancy at `gaDays` with the routine sessions up to then. */
export function buildRoutineCase(gaDays) {
  const sessions = Object.entries(ANC_ROWS_BY_GA_DAYS)
    .filter(([day]) => day <= gaDays)
    .map(([day, row], index) =>
      buildAncPayload(day - gaDays, {
        ...buildFields(ANC_COLUMNS, row),
        ...(index === 0 && FIRST_CONTACT_FIELDS),
      }),
    );
  return {
    patient: {
      bloodType: 'O',
      husbandName: 'Budi Santoso',
      phone: '+6281234567890',
      address: 'Kp. Cikaret RT 03 RW 05, Desa Sukamaju, Kec. Cibinong',
    },
    pregnancy: { lmp: getRelativeDate(-gaDays), prePregnancyWeightKg: 54 },
    sessions,
  };
}

export function buildLabourPayload(dayOffset, fields) {
  const observations = Object.entries(LABOUR_ROWS_BY_TIME).map(([time, row]) => ({
    id: randomUUID(),
    observedAt: getRelativeInstant(dayOffset, time),
    ...buildFields(LABOUR_COLUMNS, row),
  }));
  return {
    type: 'INC',
    date: getRelativeInstant(dayOffset, '00:45'),
    fields: { observations, ...fields },
  };
}

function buildPncPayload(dayOffset, fields) {
  return { ...buildAncPayload(dayOffset, fields), type: 'PNC' };
}

/** Postnatal day 12 after a birth at 39 weeks, with KF2 missed and a fever today. */
export function buildDeliveredCase() {
  const routineCase = buildRoutineCase(285);
  const labour = buildLabourPayload(-12, {
    deliveredAt: getRelativeInstant(-12, '08:10'),
    placentaDeliveredAt: getRelativeInstant(-12, '08:20'),
    deliveryMode: 'spontaneous',
    bloodLossMl: 200,
    newborns: [{ status: 'live', sex: 'female', weightG: 3200, apgar1: 8, apgar5: 9 }],
  });
  return {
    ...routineCase,
    sessions: [
      ...routineCase.sessions,
      labour,
      buildPncPayload(-11, {
        pncVisit: 'KF1',
        bpSys: 122,
        bpDia: 80,
        temperatureC: 36.8,
        lochia: 'rubra',
      }),
      buildPncPayload(0, {
        pncVisit: 'KF3',
        bpSys: 118,
        bpDia: 76,
        temperatureC: 38.3,
        lochia: 'serosa',
      }),
    ],
    visits: [{ kind: 'PNC', dueAt: getRelativeInstant(23) }],
  };
}
