// A destination is the phone number or e-mail address of an account. Its type names its field.
import { zLoginRequest } from '../../api/generated/schemas';
import { zPhoneNumber } from '../../hooks/formValidation';
import { formatPhoneNumber } from '../../i18n/format';

const SCHEMA_BY_TYPE = { phone: zPhoneNumber, email: zLoginRequest.shape.email };

export const DESTINATION_ICONS = { phone: 'smartphone', email: 'mail' };

export const getDestinationType = (destination) => (destination.includes('@') ? 'email' : 'phone');

/** Returns null for a former member, who has neither field. */
export const formatDestination = ({ email, phone }) => (phone ? formatPhoneNumber(phone) : email);

/** Replaces the optional `email` and `phone` of `schema` with one required field. */
export function requireDestination(schema, destinationType) {
  return schema
    .omit({ email: true, phone: true })
    .extend({ [destinationType]: SCHEMA_BY_TYPE[destinationType] });
}
