import { MAX_BULK_DECISION_COUNT } from '@larkshift/domain/requests/contracts';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { useState } from 'react';

export interface RequestSelection {
  isActive: boolean;
  /** Excludes a selected request that has since been decided or cancelled. */
  selectedRequests: EmployeeRequest[];
  setActive: (isActive: boolean) => void;
  toggleRequest: (requestId: string) => void;
  selectAll: () => void;
  clearSelection: () => void;
}

/** Selects at most MAX_BULK_DECISION_COUNT of `requests`. */
export function useRequestSelection(requests: EmployeeRequest[]): RequestSelection {
  const [storedIds, setStoredIds] = useState<string[] | null>(null);
  const selectedRequests = requests.filter(({ id }) => storedIds?.includes(id));
  const selectedIds = selectedRequests.map(({ id }) => id);
  const selectIds = (ids: string[]): void => setStoredIds(ids.slice(0, MAX_BULK_DECISION_COUNT));
  return {
    isActive: storedIds !== null && requests.length > 0,
    selectedRequests,
    setActive: (isActive) => setStoredIds(isActive ? [] : null),
    toggleRequest: (requestId) =>
      selectIds(
        selectedIds.includes(requestId)
          ? selectedIds.filter((id) => id !== requestId)
          : [...selectedIds, requestId],
      ),
    selectAll: () => selectIds(requests.map(({ id }) => id)),
    clearSelection: () => selectIds([]),
  };
}
