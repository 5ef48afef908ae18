import type { Employee } from '@larkshift/domain/employees/employee';
import type { AggregateField, Query, Transaction } from 'firebase-admin/firestore';

import { listRecords, streamRecords } from '../core/collections';

const MAX_IN_OPERAND_COUNT = 30;

export interface TimesheetScope {
  companyId: string;
  /** Null for the whole company. */
  employeeIds: string[] | null;
}

export function getCallerScope({ companyId, role, reportIds }: Employee): TimesheetScope {
  return { companyId, employeeIds: role === 'hr' ? null : reportIds };
}

/** Returns the queries that together select the scope's records, one per 30 employees. */
export function applyScope<Model>(query: Query<Model>, scope: TimesheetScope): Query<Model>[] {
  const companyQuery = query.where('companyId', '==', scope.companyId);
  if (!scope.employeeIds) return [companyQuery];

  const queries: Query<Model>[] = [];
  for (let index = 0; index < scope.employeeIds.length; index += MAX_IN_OPERAND_COUNT) {
    const operands = scope.employeeIds.slice(index, index + MAX_IN_OPERAND_COUNT);
    queries.push(companyQuery.where('employeeId', 'in', operands));
  }
  return queries;
}

export async function loadScopedRecords<Model>(
  query: Query<Model>,
  scope: TimesheetScope,
  transaction?: Transaction,
): Promise<Model[]> {
  const loadRecords = async (scopedQuery: Query<Model>): Promise<Model[]> =>
    transaction ? listRecords(await transaction.get(scopedQuery)) : streamRecords(scopedQuery);
  return (await Promise.all(applyScope(query, scope).map(loadRecords))).flat();
}

/** Firestore bills an aggregation as one read per 1,000 records. */
export async function aggregateQueries(
  queries: Query<unknown>[],
  total: AggregateField<number>,
): Promise<number> {
  const snapshots = await Promise.all(queries.map((query) => query.aggregate({ total }).get()));
  return snapshots.reduce((sum, snapshot) => sum + snapshot.data().total, 0);
}
