import type { ReactNode } from 'react';

import { InviteEmployeeForm } from '@/components/screens/employees/InviteEmployeeForm';

export default function InviteEmployeeScreen(): ReactNode {
  return <InviteEmployeeForm />;
}
