import type { Activity } from '@larkshift/domain/company/activity';
import type { Center } from '@larkshift/domain/company/center';
import type { Holiday } from '@larkshift/domain/holidays/holiday';

import {
  buildActivitiesQuery,
  buildCentersQuery,
  buildHolidaysQuery,
} from '@/services/company.service';

import { mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.name.localeCompare(second.name));
}

/** Includes archived centers, whose names still appear in history. */
export function useCenters(): QueryResult<Center[]> {
  return mapQueryResult(useLiveQuery(buildCentersQuery(useSession().company.id)), sortByName);
}

/** Includes inactive activities, whose names still appear in history. */
export function useActivities(): QueryResult<Activity[]> {
  return mapQueryResult(useLiveQuery(buildActivitiesQuery(useSession().company.id)), sortByName);
}

/** The holidays of the company and of all its centers, in date order. */
export function useHolidays(firstYear: number, lastYear = firstYear): QueryResult<Holiday[]> {
  return useLiveQuery(buildHolidaysQuery(useSession().company.id, firstYear, lastYear));
}
