import type { Employee } from '@larkshift/domain/employees/employee';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';

/** Bounds the notifications that one request or message causes. */
const MAX_HR_COUNT = 100;

export function buildActiveHrQuery(db: Firestore, companyId: string): Query<Employee> {
  return getCollection(db, 'employees')
    .where('companyId', '==', companyId)
    .where('role', '==', 'hr')
    .where('active', '==', true)
    .limit(MAX_HR_COUNT);
}
