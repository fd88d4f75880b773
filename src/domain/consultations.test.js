import { buildCtgConclusion, buildInstant, MIDWIFE_ID } from '../../testing/recordBuilders';
import {
  applySyncedConclusion,
  findLatestConclusion,
  findReferralAfterTrace,
  getWaitingMinutes,
  hasOnlyUnreadMessages,
  isAnswerOverdue,
  isUnread,
} from './consultations';

test.each([
  ['open', 14, false],
  ['open', 15, true],
  ['claimed', 15, true],
  ['answered', 60, false],
  ['withdrawn', 60, false],
])('status %s after %i minutes: overdue is %s', (status, waitingMinutes, expected) => {
  expect(isAnswerOverdue({ status }, waitingMinutes)).toBe(expected);
});

test('a request that is newer than the last clock tick has waited 0 minutes', () => {
  const nowMs = Date.parse(buildInstant('10:00'));

  expect(getWaitingMinutes({ createdAt: buildInstant('10:01') }, nowMs)).toBe(0);
});

test.each([
  { status: 'answered', userId: 'colleague', expected: true },
  { status: 'closed', userId: MIDWIFE_ID, expected: true },
  { status: 'closed', userId: 'colleague', expected: false },
  { status: 'withdrawn', userId: MIDWIFE_ID, expected: false },
])('an unseen $status thread for $userId: unread is $expected', ({ status, userId, expected }) => {
  expect(isUnread({ status, unreadCount: 1, midwife: { id: MIDWIFE_ID } }, userId)).toBe(expected);
});

test.each([
  [1, true],
  [2, false],
])(
  'with a message after the answer and %i unread: only messages is %s',
  (unreadCount, expected) => {
    const messages = [{ sentAt: buildInstant('09:00') }, { sentAt: buildInstant('10:05') }];

    expect(
      hasOnlyUnreadMessages({ unreadCount, messages, answeredAt: buildInstant('10:00') }),
    ).toBe(expected);
  },
);

test('the latest conclusion skips a withdrawn one', () => {
  const earlier = buildCtgConclusion({ recordedAt: buildInstant('07:00') });
  const withdrawn = buildCtgConclusion({ recordedAt: buildInstant('08:00'), isWithdrawn: true });

  expect(findLatestConclusion({ ctgConclusions: [earlier, withdrawn] })).toBe(earlier);
});

test('a stored thread loses its conclusion once the withdrawal has synced', () => {
  const record = buildCtgConclusion({ isWithdrawn: true });
  const storedThread = { id: record.consultationId, status: 'answered', conclusion: 'reassuring' };

  expect(applySyncedConclusion(storedThread, [record])).toMatchObject({
    status: 'withdrawn',
    conclusion: null,
  });
});

test.each([
  ['open', 'answered'],
  ['claimed', 'answered'],
  ['closed', 'closed'],
])('a stored thread that is %s shows as %s once its answer has synced', (status, expected) => {
  const record = buildCtgConclusion();
  const storedThread = { id: record.consultationId, status };

  expect(applySyncedConclusion(storedThread, [record]).status).toBe(expected);
});

test('a referral from before the trace is not the referral for it', () => {
  const openReferral = { referredAt: buildInstant('07:00') };

  expect(findReferralAfterTrace({ openReferral }, buildInstant('08:00'))).toBeNull();
});
