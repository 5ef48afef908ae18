import type { ReactNode } from 'react';

import { CenterForm } from '@/components/screens/company/CenterForm';

export default function NewCenterScreen(): ReactNode {
  return <CenterForm />;
}
