import type { Invitee } from '@larkshift/domain/employees/employeeDetails';

import type { CallerContext } from '../core/context';
import { createInvitedEmployee } from './createInvitedEmployee';

export async function handleInviteEmployee(
  context: CallerContext,
  { inviteId, ...invitee }: Invitee & { inviteId: string },
): Promise<{ employeeId: string }> {
  return { employeeId: (await createInvitedEmployee(context, inviteId, invitee)).id };
}
