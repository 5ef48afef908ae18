import type { Employee } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useActiveReportCount } from '@/hooks/employees/useActiveReportCount';

/** Warns that a deactivation or a demotion leaves the person's reports with no manager. */
export function ReleasedReportsNotice({ manager }: { manager: Employee }): ReactNode {
  const { t } = useTranslation();
  const count = useActiveReportCount(manager);
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="people-outline"
      message={t('employees.reportsReleased', { count })}
    />
  );
}
