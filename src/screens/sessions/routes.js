import { AdmissionFormScreen } from '../labour/AdmissionFormScreen';
import { DeliveryFormScreen } from '../labour/DeliveryFormScreen';
import { LabourScreen } from '../labour/LabourScreen';
import { ObservationFormScreen } from '../labour/ObservationFormScreen';
import { ClosePregnancyScreen } from '../pregnancies/ClosePregnancyScreen';
import { OutcomeFormScreen } from '../pregnancies/OutcomeFormScreen';
import { SessionCorrectionScreen } from './SessionCorrectionScreen';
import { SessionDetailScreen } from './SessionDetailScreen';
import { SessionFormScreen } from './SessionFormScreen';
import { withRecords } from './withRecords';

export const SESSION_ROUTES = {
  SessionForm: withRecords(SessionFormScreen),
  SessionDetail: withRecords(SessionDetailScreen),
  SessionCorrection: withRecords(SessionCorrectionScreen),
  AdmissionForm: withRecords(AdmissionFormScreen),
  Labour: withRecords(LabourScreen),
  ObservationForm: withRecords(ObservationFormScreen),
  DeliveryForm: withRecords(DeliveryFormScreen),
  OutcomeForm: withRecords(OutcomeFormScreen),
  ClosePregnancy: withRecords(ClosePregnancyScreen),
};
