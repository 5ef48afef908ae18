import { type Role, ROLES } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';

import { useSession } from '@/hooks/session/useSession';

import { UnavailableScreen } from './UnavailableScreen';

// One element for all renders: the screen sets its title, which renders the navigator again.
const FORBIDDEN_SCREEN = <UnavailableScreen cause="forbidden" />;

function getAllowedRoles(routeName: string): readonly Role[] {
  const segments = routeName.split('/');
  if (segments.includes('admin')) return ['hr'];
  if (segments.includes('team')) return ['manager', 'hr'];
  return ROLES;
}

interface RoleGuardProps {
  routeName: string;
  children: ReactNode;
}

/** Guards a route by its directory, deep links included. The server enforces the same roles. */
export function RoleGuard({ routeName, children }: RoleGuardProps): ReactNode {
  const { role } = useSession().employee;
  return getAllowedRoles(routeName).includes(role) ? children : FORBIDDEN_SCREEN;
}
