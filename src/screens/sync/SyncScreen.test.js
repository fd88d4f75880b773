import { act, screen } from '@testing-library/react-native';

import { PagerView } from '../../../testing/PagerView';
import {
  buildEpisode,
  buildInstant,
  buildLabour,
  buildManualRisk,
  buildReferral,
  buildSession,
  buildVisit,
} from '../../../testing/recordBuilders';
import { buildCreate } from '../../../testing/recordChanges';
import { pressButton, renderScreen } from '../../../testing/renderScreen';
import {
  buildRejection,
  failLastOperation,
  storeServerEpisode,
} from '../../../testing/syncResults';
import { signInOffline } from '../../../testing/testSignIn';
import { t } from '../../i18n';
import { getRecord, saveChanges } from '../../store/recordsStore';
import { PATIENT_ROUTES } from '../patients/routes';
import { PROGRESS_ROUTES } from '../progress/routes';
import { SCHEDULE_ROUTES } from '../schedule/routes';
import { SESSION_ROUTES } from '../sessions/routes';
import { SYNC_ROUTES } from './routes';

const routes = {
  ...PATIENT_ROUTES,
  ...PROGRESS_ROUTES,
  ...SCHEDULE_ROUTES,
  ...SESSION_ROUTES,
  ...SYNC_ROUTES,
};
const anc = buildSession({ fields: { hbGdl: 12 } });
const labour = buildLabour();
const visit = buildVisit();
const referral = buildReferral();
const manualRisk = buildManualRisk({ code: 'hiv' });
const episode = buildEpisode({
  sessions: [labour, anc],
  visits: [visit],
  referrals: [referral],
  manualRisks: [manualRisk],
});
const { patient, pregnancy } = episode;
const futureInstant = buildInstant('09:00', '2099-01-01');
const outcome = { type: 'live_birth', date: '2099-01-01' };
const closure = { closedOn: '2099-01-01', closureReason: 'transferred_out' };

async function openWithFailure(change, failure) {
  await saveChanges([change]);
  await failLastOperation(failure);
  const { navigationRef } = await renderScreen(SYNC_ROUTES.Sync, { routes });
  return navigationRef;
}

async function openConflict(change, field, serverContent) {
  const conflicts = [{ field, updatedBy: patient.ownerId, updatedAt: buildInstant('09:30') }];
  await openWithFailure(change, { status: 'conflict', conflicts, serverContent });
  await pressButton('Choose values');
}

beforeEach(async () => {
  await signInOffline({ platform: { PagerView } });
  await storeServerEpisode(episode);
});

describe('a rejection', () => {
  test.each([
    ['dob', 'PatientForm', patient, { dob: '2099-01-01' }],
    ['lmp', 'PatientForm', pregnancy, { lmp: '2099-01-01' }],
    ['outcome.date', 'OutcomeForm', pregnancy, { outcome }],
    ['closedOn', 'ClosePregnancy', pregnancy, closure],
    ['date', 'SessionForm', anc, { date: futureInstant }],
    ['date', 'Labour', labour, { date: futureInstant }],
    ['dueAt', 'VisitForm', visit, { dueAt: futureInstant }],
    ['referredAt', 'ReferralForm', referral, { referredAt: futureInstant }],
  ])('of %s opens %s with its message', async (field, routeName, record, content) => {
    const failure = buildRejection(field, 'future_date');
    const navigationRef = await openWithFailure({ record, content }, failure);

    await pressButton('Correct');

    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
    expect(screen.getByText(t('errors.future_date'), { exact: false })).toBeOnTheScreen();
  });

  test.each([
    ['archived', 'owner_only', patient, { archived: true }],
    ['deletedAt', 'not_planned', visit, { deletedAt: futureInstant }],
    ['sessionId', 'session_required', visit, { status: 'done' }],
    ['voided', 'pnc_exists', labour, { voided: true }],
    ['recordId', 'not_found', anc, { notes: 'Sehat' }],
    ['detectedAt', 'future_date', manualRisk, { detectedAt: futureInstant }],
  ])('of %s with %s offers no form', async (field, code, record, content) => {
    await openWithFailure({ record, content }, buildRejection(field, code));

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
  });

  test('of a sensitive factor does not name it', async () => {
    const change = { record: manualRisk, content: { active: false } };

    await openWithFailure(change, buildRejection('recordId', 'not_found'));

    const maskedName = `Risk factor · ${t('clinical.sensitiveFactor')}`;
    expect(screen.getAllByText(maskedName)[0]).toBeOnTheScreen();
    expect(screen.queryByText(/HIV/)).toBeNull();
  });

  test('of a labour lists the later saves that a discard would remove', async () => {
    const { fields } = buildLabour({ '08:00': { dilationCm: 4 }, '08:30': { fhrBpm: 140 } });
    const failure = buildRejection('fields.observations', 'dilation_decreased');
    await saveChanges([{ record: labour, content: { fields } }]);
    await failLastOperation(failure);
    const content = { fields: { ...fields, deliveredAt: buildInstant('09:00') } };
    await openWithFailure({ record: getRecord(labour.id), content }, failure);

    await pressButton('Discard');

    expect(screen.getByText(/Observations \(2\), Time of birth/)).toBeOnTheScreen();
  });

  test("that is discarded restores the server's value", async () => {
    const change = { record: patient, content: { archived: true } };
    await openWithFailure(change, buildRejection('archived', 'owner_only'));

    await pressButton('Discard');
    await pressButton('Discard');

    expect(getRecord(patient.id)).toMatchObject({ archived: false, isPending: false });
  });
});

describe('a duplicate', () => {
  async function openDuplicate(existingRecord, content) {
    const change = buildCreate(existingRecord.recordType, { ...existingRecord, ...content });
    const failure = buildRejection('type', 'duplicate', existingRecord.id);
    return { id: change.id, navigationRef: await openWithFailure(change, failure) };
  }

  async function denySameRecord() {
    await pressButton('Compare');
    await pressButton(/^No, open the earlier one/);
  }

  test.each([
    ['PatientDetail', pregnancy, { registeredOn: '2027-01-09' }, { pregnancyId: pregnancy.id }],
    ['Labour', labour, { date: buildInstant('08:00') }, { sessionId: labour.id }],
  ])('that is later opens %s for the existing record', async (name, record, content, params) => {
    const { navigationRef } = await openDuplicate(record, content);

    await denySameRecord();

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
  });

  test('labour that is earlier opens her own record', async () => {
    const { id, navigationRef } = await openDuplicate(labour, { date: buildInstant('01:00') });

    await denySameRecord();

    expect(navigationRef.getCurrentRoute().params.sessionId).toBe(id);
  });

  test('patient with another name is not joined when she declines the confirmation', async () => {
    const { id } = await openDuplicate(patient, { name: 'Dewi Lestari' });
    await pressButton('Compare');
    await pressButton('Same woman, join');

    await pressButton('Check NIK');

    expect(getRecord(id)).toMatchObject({ id, needsAttention: true });
  });

  test('pregnancy says to send it again once the other one is closed', async () => {
    await openDuplicate(pregnancy, { registeredOn: '2027-01-09' });

    await act(() => saveChanges([{ record: pregnancy, content: closure }]));

    expect(screen.getByText(/send this one again/)).toBeOnTheScreen();
  });
});

describe('a conflict', () => {
  test('over the session of a visit names both sessions', async () => {
    const change = { record: visit, content: { sessionId: anc.id } };

    await openConflict(change, 'sessionId', { sessionId: labour.id });

    expect(screen.getByRole('radio', { name: /ANC session/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /INC session/ })).toBeOnTheScreen();
  });

  test('over a screening result hides both values', async () => {
    const change = { record: anc, content: { fields: { hivResult: 'reactive' } } };

    await openConflict(change, 'fields.hivResult', { fields: { hivResult: 'non_reactive' } });

    expect(screen.getByRole('button', { name: 'Show both results' })).toBeOnTheScreen();
    expect(screen.queryByText(/reactive/i)).toBeNull();
  });

  test('is not resolved without a choice', async () => {
    await openConflict({ record: patient, content: { address: 'Krajan' } }, 'address', {});

    await pressButton('Save choices');

    expect(screen.getByText('Choose one of the two values.')).toBeOnTheScreen();
    expect(getRecord(patient.id).needsAttention).toBe(true);
  });

  test('that no longer exists shows the missing record screen', async () => {
    await renderScreen(SYNC_ROUTES.Conflict, { params: { itemId: 'resolved' } });

    expect(screen.getByText('Record not available')).toBeOnTheScreen();
  });
});
