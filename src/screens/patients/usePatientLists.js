import { useMemo } from 'react';

import { createPatientListSelector } from '../../domain/patientLists';
import { useCaseload } from '../../hooks/useCaseload';

/** Returns the caseload's entries by filter name, as `createPatientListSelector` describes. */
export function usePatientLists({ sortOrder, ownerId }) {
  const selectLists = useMemo(
    () => createPatientListSelector({ sortOrder, ownerId }),
    [sortOrder, ownerId],
  );
  return selectLists(useCaseload());
}
