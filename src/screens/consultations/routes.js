import { CtgDetailScreen } from '../ctg/CtgDetailScreen';
import { CtgFullScreen } from '../ctg/CtgFullScreen';
import { CtgLinkScreen } from '../ctg/CtgLinkScreen';
import { CtgListScreen } from '../ctg/CtgListScreen';
import { ConsultationRequestScreen } from './ConsultationRequestScreen';
import { ConsultationScreen } from './ConsultationScreen';
import { ConsultationSummaryScreen } from './ConsultationSummaryScreen';
import { AnswerScreen } from './obstetrician/AnswerScreen';
import { ReviewScreen } from './obstetrician/ReviewScreen';

export const CONSULTATION_ROUTES = {
  CtgList: CtgListScreen,
  CtgDetail: CtgDetailScreen,
  CtgFullScreen,
  CtgLink: CtgLinkScreen,
  ConsultationRequest: ConsultationRequestScreen,
  Consultation: ConsultationScreen,
  ConsultationSummary: ConsultationSummaryScreen,
};

export const OBSTETRICIAN_ROUTES = {
  Consultation: ReviewScreen,
  ConsultationAnswer: AnswerScreen,
  CtgFullScreen,
};
