import type { Employee } from '../employees/employee';
import type { ClockEvent } from './clockEvent';
import { getSessionFields, type SessionFields } from './clockTransitions';
import type { GeofenceResult } from './evaluateGeofence';

interface ClockEventSource {
  employee: Pick<Employee, 'id' | 'companyId'>;
  tap: Pick<ClockEvent, 'id' | 'type' | 'at' | 'receivedAt' | 'offlineQueued' | 'flags'>;
  sequenceNumber: number;
  session: SessionFields;
  geofence: GeofenceResult;
}

export function buildClockEvent({
  employee,
  tap: { id, type, at, receivedAt, offlineQueued, flags },
  sequenceNumber,
  session,
  geofence,
}: ClockEventSource): ClockEvent {
  return {
    id,
    companyId: employee.companyId,
    employeeId: employee.id,
    type,
    at,
    sequenceNumber,
    receivedAt,
    ...getSessionFields(session),
    ...geofence.location,
    source: 'device',
    offlineQueued,
    flags: [...flags, ...geofence.flags],
    requestId: null,
    supersededBy: null,
  };
}
