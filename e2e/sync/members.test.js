import { buildRegistration } from '../../testing/recordChanges';
import { fetchServerRecords, setUpServer, signInAgain, syncPhones } from './support/facility';

const { startPhones } = setUpServer();
let managerPhone, memberPhone, managerId, memberId;

beforeEach(async () => {
  [managerPhone, memberPhone] = await startPhones(2);
  managerId = managerPhone.authState.account.user.id;
  memberId = memberPhone.authState.account.user.id;
});

test('a removed member who is invited back uploads her unsent patient', async () => {
  await memberPhone.app.saveChanges(buildRegistration({ name: 'Maria Kolo' }));
  await managerPhone.app.removeMember(memberId, managerId);
  await memberPhone.app.syncNow();
  expect(memberPhone.authState.signOutReason).toBe('removed');

  const { email } = memberPhone.signInResponse;
  await managerPhone.app.sendInvitation({ role: 'midwife', email });
  await signInAgain(memberPhone);
  await memberPhone.syncOrThrow();

  expect(await fetchServerRecords(managerPhone, 'patient')).toMatchObject([{ name: 'Maria Kolo' }]);
});

describe("a member's patient", () => {
  const getPatient = () => managerPhone.episodes[0].patient;

  beforeEach(async () => {
    await memberPhone.app.saveChanges(buildRegistration());
    await syncPhones(memberPhone, managerPhone);
  });

  test("goes to the successor at the member's removal", async () => {
    await managerPhone.app.removeMember(memberId, managerId);
    await managerPhone.syncOrThrow();

    expect(getPatient().ownerId).toBe(managerId);
  });

  test('can be transferred by the midwife who manages the facility', async () => {
    await managerPhone.app.transferPatient(getPatient().id, managerId);
    await managerPhone.syncOrThrow();

    expect(getPatient().ownerId).toBe(managerId);
  });

  test('cannot be transferred to a removed midwife', async () => {
    await managerPhone.app.removeMember(memberId, managerId);

    const transfer = managerPhone.app.transferPatient(getPatient().id, memberId);

    await expect(transfer).rejects.toMatchObject({ code: 'successor_removed' });
  });
});

describe('a revoked invitation', () => {
  const fetchInvitations = async () =>
    (await managerPhone.app.getApiClient().get('/invitations')).data;
  let invitation;

  beforeEach(async () => {
    await managerPhone.app.sendInvitation({ role: 'admin', email: `${managerId}@example.com` });
    [invitation] = await fetchInvitations();
    await managerPhone.app.revokeInvitation(invitation.id);
  });

  test('is no longer listed', async () => {
    expect(await fetchInvitations()).toEqual([]);
  });

  test('cannot be revoked again', async () => {
    const revocation = managerPhone.app.revokeInvitation(invitation.id);

    await expect(revocation).rejects.toMatchObject({ code: 'invitation_ended' });
  });
});
