import type { Activity } from '@larkshift/domain/company/activity';
import type { Center } from '@larkshift/domain/company/center';
import type { Company } from '@larkshift/domain/company/company';
import type { Employee } from '@larkshift/domain/employees/employee';

import type { CenterKey, PersonKey } from './companyProfile';

/** What seedCompany created, for the later seed steps. */
export interface SeedData {
  company: Company;
  centers: Record<CenterKey, Center>;
  activities: { onSite: Activity; delivery: Activity; remote: Activity };
  people: Record<PersonKey, Employee>;
  now: number;
  today: string;
  /** The first day of the month two months before today. */
  historyStartDate: string;
}
