import {
  listTimezonesContract,
  removeCenterContract,
  restoreCenterContract,
  saveActivityContract,
  saveCenterContract,
  updateCompanyContract,
} from '@larkshift/domain/company/contracts';

import { createCallable } from '../core/createCallable';
import { handleListTimezones } from './handleListTimezones';
import { handleRemoveCenter } from './handleRemoveCenter';
import { handleRestoreCenter } from './handleRestoreCenter';
import { handleSaveActivity } from './handleSaveActivity';
import { handleSaveCenter } from './handleSaveCenter';
import { handleUpdateCompany } from './handleUpdateCompany';

export const updateCompany = createCallable(updateCompanyContract, handleUpdateCompany);
export const listTimezones = createCallable(listTimezonesContract, handleListTimezones);
export const saveCenter = createCallable(saveCenterContract, handleSaveCenter);
export const removeCenter = createCallable(removeCenterContract, handleRemoveCenter);
export const restoreCenter = createCallable(restoreCenterContract, handleRestoreCenter);
export const saveActivity = createCallable(saveActivityContract, handleSaveActivity);
