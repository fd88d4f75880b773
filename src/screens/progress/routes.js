import { ReferralDetailScreen } from '../referrals/ReferralDetailScreen';
import { ReferralFormScreen } from '../referrals/ReferralFormScreen';
import { ProgressScreen } from './ProgressScreen';

export const PROGRESS_ROUTES = {
  Progress: ProgressScreen,
  ReferralForm: ReferralFormScreen,
  ReferralDetail: ReferralDetailScreen,
};
