import { CtgListScreen } from '../ctg/CtgListScreen';

export const CONSULTATION_ROUTES = { CtgList: CtgListScreen };
