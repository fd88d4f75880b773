import { buildEntry } from '../../testing/recordBuilders';
import * as fc from 'fast-check';

import { createPatientListSelector } from './patientLists';
import { SORT_ORDERS, sortPatients } from './patientSorting';

const ownEntry = buildEntry({ patient: { id: 'a', ownerId: 'midwife' } });
const colleagueEntry = buildEntry({ gaDays: 270, patient: { id: 'b', ownerId: 'colleague' } });

test('ownerId limits the filters and not the facility list', () => {
  const selectLists = createPatientListSelector({ sortOrder: 'name', ownerId: 'midwife' });

  const lists = selectLists([ownEntry, colleagueEntry]);

  expect(lists).toMatchObject({ all: [ownEntry], term: [], facility: [ownEntry, colleagueEntry] });
});

test('a list that a changed entry is not in keeps its identity', () => {
  const selectLists = createPatientListSelector({ sortOrder: 'edd' });
  const { term } = selectLists([ownEntry, colleagueEntry]);

  const lists = selectLists([buildEntry({ gaDays: 100, patient: { id: 'a' } }), colleagueEntry]);

  expect(lists.term).toBe(term);
});

test('a download of many patients is sorted', () => {
  const caseload = Array.from({ length: 150 }, (_, index) =>
    buildEntry({ gaDays: index, patient: { id: String(index) } }),
  );

  const lists = createPatientListSelector({ sortOrder: 'edd' })(caseload);

  expect(lists.all).toEqual([...caseload].reverse());
});

test('after any series of changes, a list equals the sorted caseload', () => {
  const versions = ['a', 'b', 'c', 'd'].flatMap((id) =>
    [null, 100, 270, 295].map((gaDays) => buildEntry({ gaDays, patient: { id } })),
  );
  const caseloadArbitrary = fc.uniqueArray(fc.constantFrom(...versions), {
    selector: ({ episode }) => episode.patient.id,
  });

  fc.assert(
    fc.property(
      fc.constantFrom(...SORT_ORDERS),
      fc.array(caseloadArbitrary),
      (sortOrder, caseloads) => {
        const selectLists = createPatientListSelector({ sortOrder });
        for (const caseload of caseloads) {
          expect(selectLists(caseload).all).toEqual(sortPatients(caseload, sortOrder));
        }
      },
    ),
  );
});
