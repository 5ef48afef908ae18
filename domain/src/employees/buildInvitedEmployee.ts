import { buildSearchFields } from './buildSearchFields';
import type { Employee } from './employee';
import type { Invitee } from './employeeDetails';

export function buildInvitedEmployee(
  invitee: Invitee,
  serverFields: Pick<Employee, 'id' | 'companyId' | 'managerName' | 'invitedAt'>,
): Employee {
  return {
    ...invitee,
    ...serverFields,
    ...buildSearchFields(invitee),
    reportIds: [],
    pastAllowances: [],
    pastDefaultCenters: [],
    pastWorkWeekdays: [],
    active: true,
    firstSignInAt: null,
    deactivatedAt: null,
    requestBlockEndsAt: null,
    messageBlockEndsAt: null,
  };
}
