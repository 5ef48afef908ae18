import type { ReactNode } from 'react';

import { ActivityForm } from '@/components/screens/company/ActivityForm';

export default function NewActivityScreen(): ReactNode {
  return <ActivityForm />;
}
