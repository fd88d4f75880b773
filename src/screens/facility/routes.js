import { FacilityFormScreen } from './FacilityFormScreen';
import { FacilityScreen } from './FacilityScreen';
import { InvitationFormScreen } from './InvitationFormScreen';
import { JoinFacilityScreen } from './JoinFacilityScreen';
import { MemberRemovalScreen } from './MemberRemovalScreen';
import { MembersScreen } from './MembersScreen';
import { PatientDirectoryScreen } from './PatientDirectoryScreen';

export const FACILITY_ROUTES = {
  Facility: FacilityScreen,
  FacilityForm: FacilityFormScreen,
  JoinFacility: JoinFacilityScreen,
  Members: MembersScreen,
  MemberRemoval: MemberRemovalScreen,
  InvitationForm: InvitationFormScreen,
  PatientDirectory: PatientDirectoryScreen,
};
