import type { ReactNode } from 'react';

import { ChangePasswordForm } from '@/components/screens/account/ChangePasswordForm';

export default function ChangePasswordScreen(): ReactNode {
  return <ChangePasswordForm />;
}
