import {
  addHolidaysContract,
  previewHolidayImportContract,
  removeHolidayContract,
  renameHolidayContract,
} from '@larkshift/domain/holidays/contracts';

import { createCallable } from '../core/createCallable';
import { handleAddHolidays } from './handleAddHolidays';
import { handlePreviewHolidayImport } from './handlePreviewHolidayImport';
import { handleRemoveHoliday } from './handleRemoveHoliday';
import { handleRenameHoliday } from './handleRenameHoliday';

export const addHolidays = createCallable(addHolidaysContract, handleAddHolidays);
export const renameHoliday = createCallable(renameHolidayContract, handleRenameHoliday);
export const removeHoliday = createCallable(removeHolidayContract, handleRemoveHoliday);
export const previewHolidayImport = createCallable(
  previewHolidayImportContract,
  handlePreviewHolidayImport,
);
