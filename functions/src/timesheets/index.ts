import {
  closeMonthContract,
  exportPayrollContract,
  getTimesheetTotalsContract,
  listCloseBlockersContract,
  listTimesheetsContract,
  reopenMonthContract,
} from '@larkshift/domain/timesheets/contracts';

import { createCallable } from '../core/createCallable';
import { handleExportPayroll } from '../payrollExport/handleExportPayroll';
import { handleCloseMonth } from './handleCloseMonth';
import { handleGetTimesheetTotals } from './handleGetTimesheetTotals';
import { handleListCloseBlockers } from './handleListCloseBlockers';
import { handleListTimesheets } from './handleListTimesheets';
import { handleReopenMonth } from './handleReopenMonth';

export const listTimesheets = createCallable(listTimesheetsContract, handleListTimesheets);
export const getTimesheetTotals = createCallable(
  getTimesheetTotalsContract,
  handleGetTimesheetTotals,
);
export const listCloseBlockers = createCallable(listCloseBlockersContract, handleListCloseBlockers);
export const closeMonth = createCallable(closeMonthContract, handleCloseMonth);
export const reopenMonth = createCallable(reopenMonthContract, handleReopenMonth);
export const exportPayroll = createCallable(exportPayrollContract, handleExportPayroll);
