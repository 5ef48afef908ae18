import type { en } from '../en';
import { account, accountViolations } from './account';
import { admin } from './admin';
import { approvals } from './approvals';
import { audit } from './audit';
import { auth, authViolations } from './auth';
import { clock, clockViolations } from './clock';
import { common, commonViolations } from './common';
import { company, companyViolations } from './company';
import { corrections, correctionsViolations } from './corrections';
import { documents } from './documents';
import { employeeImport, employeeImportViolations } from './employeeImport';
import { employees, employeesViolations } from './employees';
import { files, filesViolations } from './files';
import { history } from './history';
import { holidays, holidaysViolations } from './holidays';
import { messages } from './messages';
import { notifications } from './notifications';
import { requests, requestsViolations } from './requests';
import { shiftPlanning } from './shiftPlanning';
import { shifts, shiftsViolations } from './shifts';
import { team } from './team';
import { timesheets, timesheetsViolations } from './timesheets';

export const es: typeof en = {
  account,
  admin,
  approvals,
  audit,
  auth,
  clock,
  common,
  company,
  corrections,
  documents,
  employeeImport,
  employees,
  files,
  history,
  holidays,
  messages,
  notifications,
  requests,
  shiftPlanning,
  shifts,
  team,
  timesheets,
  violations: {
    ...accountViolations,
    ...authViolations,
    ...clockViolations,
    ...commonViolations,
    ...companyViolations,
    ...correctionsViolations,
    ...employeeImportViolations,
    ...employeesViolations,
    ...filesViolations,
    ...holidaysViolations,
    ...requestsViolations,
    ...shiftsViolations,
    ...timesheetsViolations,
  },
};
