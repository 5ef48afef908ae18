import {
  deleteShiftsContract,
  editShiftsContract,
  previewShiftEditContract,
  previewShiftPlanContract,
  saveShiftPlanContract,
} from '@larkshift/domain/shifts/contracts';

import { createCallable } from '../core/createCallable';
import { handleDeleteShifts } from './handleDeleteShifts';
import { handleEditShifts } from './handleEditShifts';
import { handlePreviewShiftEdit } from './handlePreviewShiftEdit';
import { handlePreviewShiftPlan } from './handlePreviewShiftPlan';
import { handleSaveShiftPlan } from './handleSaveShiftPlan';

export const previewShiftPlan = createCallable(previewShiftPlanContract, handlePreviewShiftPlan);
export const saveShiftPlan = createCallable(saveShiftPlanContract, handleSaveShiftPlan);
export const previewShiftEdit = createCallable(previewShiftEditContract, handlePreviewShiftEdit);
export const editShifts = createCallable(editShiftsContract, handleEditShifts);
export const deleteShifts = createCallable(deleteShiftsContract, handleDeleteShifts);
