import { useCenters } from '../company/useCompanyRecords';

/** Returns a lookup that gives an empty name while the centers load. */
export function useCenterNames(): (centerId: string | null) => string {
  const centers = useCenters().data;
  return (centerId) => centers?.find(({ id }) => id === centerId)?.name ?? '';
}
