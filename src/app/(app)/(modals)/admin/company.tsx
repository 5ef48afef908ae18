import type { ReactNode } from 'react';

import { CompanyDetailsForm } from '@/components/screens/company/CompanyDetailsForm';

export default function CompanyDetailsScreen(): ReactNode {
  return <CompanyDetailsForm />;
}
