import { normalizeOutcome } from './outcomes';

const birth = {
  deliveryMode: 'caesarean',
  newborns: [{ status: 'live', weightG: 2100, apgar1: 7 }],
};

test('a miscarriage has no delivery mode and no newborns', () => {
  const outcome = normalizeOutcome({ ...birth, type: 'miscarriage' });

  expect(outcome).toEqual({ type: 'miscarriage', deliveryMode: null, newborns: null });
});

test('the newborns of a stillbirth are stillborn, without APGAR scores', () => {
  const { newborns } = normalizeOutcome({ ...birth, type: 'stillbirth' });

  expect(newborns).toEqual([{ status: 'stillborn', weightG: 2100, apgar1: null, apgar5: null }]);
});
