import { VisitFormScreen } from './VisitFormScreen';

export const SCHEDULE_ROUTES = { VisitForm: VisitFormScreen };
