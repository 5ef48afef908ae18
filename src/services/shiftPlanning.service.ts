import {
  type EmployeePreview,
  MAX_PLAN_EMPLOYEE_COUNT,
  previewShiftPlanContract,
  saveShiftPlanContract,
  type ShiftPlan,
} from '@larkshift/domain/shifts/contracts';

import type { Backend } from '@/ports/backend';

import { callFunction } from './callFunction';

export interface PlanProgress {
  /** The number of leading employeeIds that are done. */
  employeeCount: number;
  shiftCount: number;
}

export const NO_PROGRESS: PlanProgress = { employeeCount: 0, shiftCount: 0 };

function splitPlan(plan: ShiftPlan, startIndex: number): ShiftPlan[] {
  const batches: ShiftPlan[] = [];
  for (let index = startIndex; index < plan.employeeIds.length; index += MAX_PLAN_EMPLOYEE_COUNT) {
    const employeeIds = plan.employeeIds.slice(index, index + MAX_PLAN_EMPLOYEE_COUNT);
    batches.push({ ...plan, employeeIds });
  }
  return batches;
}

export async function previewPlan(
  backend: Backend,
  plan: ShiftPlan,
  onProgress: (employeeCount: number) => void,
): Promise<EmployeePreview[]> {
  const previews: EmployeePreview[] = [];
  for (const batch of splitPlan(plan, 0)) {
    previews.push(...(await callFunction(backend, previewShiftPlanContract, batch)));
    onProgress(previews.length);
  }
  return previews;
}

/** Continues after `initialProgress`. The server ignores the employees that it has saved before. */
export async function savePlan(
  backend: Backend,
  plan: ShiftPlan,
  initialProgress: PlanProgress,
  onProgress: (progress: PlanProgress) => void,
): Promise<PlanProgress> {
  let progress = initialProgress;
  for (const batch of splitPlan(plan, initialProgress.employeeCount)) {
    const { shiftCount } = await callFunction(backend, saveShiftPlanContract, batch);
    progress = {
      employeeCount: progress.employeeCount + batch.employeeIds.length,
      shiftCount: progress.shiftCount + shiftCount,
    };
    onProgress(progress);
  }
  return progress;
}
