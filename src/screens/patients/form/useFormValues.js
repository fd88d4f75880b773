import { useContext } from 'react';
import { useWatch } from 'react-hook-form';

import { FormContext } from '../../../components/form/Field';

/** Returns the form's values of `names` by name. Only a change to one of them causes a render. */
export function useFormValues(names) {
  const { control } = useContext(FormContext);
  const values = useWatch({ control, name: names });
  return Object.fromEntries(names.map((name, index) => [name, values[index]]));
}
