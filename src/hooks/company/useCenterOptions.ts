import { useCenters } from './useCompanyRecords';

/** The centers that can be chosen: those not archived, and the one with currentCenterId. */
export function useCenterOptions(
  currentCenterId?: string | null,
): { value: string; label: string }[] {
  return (useCenters().data ?? [])
    .filter(({ id, archived }) => !archived || id === currentCenterId)
    .map(({ id, name }) => ({ value: id, label: name }));
}
