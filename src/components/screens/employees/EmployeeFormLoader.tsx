import type { Employee } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { FormLoader } from '@/components/ui/FormLoader';
import { useEmployee } from '@/hooks/employees/useEmployee';
import { useIdParam } from '@/hooks/useIdParam';

interface EmployeeFormLoaderProps {
  title: string;
  children: (employee: Employee) => ReactNode;
}

/** Loads the employee that the route's [id] segment names. */
export function EmployeeFormLoader({ title, children }: EmployeeFormLoaderProps): ReactNode {
  const id = useIdParam();
  const result = useEmployee(id);
  if (!id) return <UnavailableScreen cause="not_found" />;
  return (
    <FormLoader title={title} result={result}>
      {children}
    </FormLoader>
  );
}
