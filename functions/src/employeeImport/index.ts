import {
  getEmployeeImportTemplateContract,
  importEmployeesContract,
  markInvitesSentContract,
  previewEmployeeImportContract,
} from '@larkshift/domain/employeeImport/contracts';

import { createCallable } from '../core/createCallable';
import { handleImportEmployees } from './handleImportEmployees';
import { handleMarkInvitesSent } from './handleMarkInvitesSent';
import { handlePreviewEmployeeImport } from './handlePreviewEmployeeImport';
import { writeImportTemplate } from './writeImportTemplate';

export const getEmployeeImportTemplate = createCallable(
  getEmployeeImportTemplateContract,
  (_context, { language }) => writeImportTemplate(language),
);
export const previewEmployeeImport = createCallable(
  previewEmployeeImportContract,
  handlePreviewEmployeeImport,
);
export const importEmployees = createCallable(importEmployeesContract, handleImportEmployees);
export const markInvitesSent = createCallable(markInvitesSentContract, handleMarkInvitesSent);
