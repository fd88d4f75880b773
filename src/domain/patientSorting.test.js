import {
  buildEntry,
  buildLabour,
  buildManualRisk,
  buildReferral,
  buildSession,
} from '../../testing/recordBuilders';
import { sortPatients } from './patientSorting';

const severeAnaemia = buildSession({ fields: { hbGdl: 6 } });

function sortNames(overridesByName, sortOrder) {
  const entries = Object.entries(overridesByName).map(([name, overrides]) =>
    buildEntry({ ...overrides, patient: { id: name, name, ...overrides.patient } }),
  );
  return sortPatients(entries, sortOrder).map(({ episode }) => episode.patient.name);
}

test('urgency orders alert, labour and high risk before the earliest EDD', () => {
  const overridesByName = {
    early: { gaDays: 60 },
    late: { gaDays: 250 },
    highRisk: { manualRisks: [buildManualRisk()] },
    labour: { gaDays: 275, sessions: [buildLabour()] },
    alert: { sessions: [severeAnaemia] },
  };

  expect(sortNames(overridesByName, 'urgency')).toEqual([
    'alert',
    'labour',
    'highRisk',
    'late',
    'early',
  ]);
});

test('an alert with a refused referral stays before high risk', () => {
  const overridesByName = {
    highRisk: { manualRisks: [buildManualRisk()] },
    refused: { sessions: [severeAnaemia], referrals: [buildReferral({ isRefused: true })] },
  };

  expect(sortNames(overridesByName, 'urgency')).toEqual(['refused', 'highRisk']);
});

test('edd orders delivered and undated women last', () => {
  const overridesByName = {
    undated: { gaDays: null },
    delivered: { gaDays: 285, pregnancy: { outcome: { type: 'live_birth', date: '2027-01-04' } } },
    early: { gaDays: 60 },
    late: { gaDays: 250 },
  };

  expect(sortNames(overridesByName, 'edd')).toEqual(['late', 'early', 'delivered', 'undated']);
});

test('name order ignores letter case', () => {
  expect(sortNames({ Citra: {}, 'ani Wati': {}, Ani: {} }, 'name')).toEqual([
    'Ani',
    'ani Wati',
    'Citra',
  ]);
});

test('an archived patient follows those under care', () => {
  expect(sortNames({ Ani: { patient: { archived: true } }, Zahra: {} }, 'name')).toEqual([
    'Zahra',
    'Ani',
  ]);
});

test('namesakes with the same EDD are both kept', () => {
  const entries = ['first', 'second'].map((id) => buildEntry({ patient: { id } }));

  expect(sortPatients(entries, 'edd')).toHaveLength(2);
});
