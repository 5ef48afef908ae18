import { MAX_SETTING_RECORD_COUNT } from '@larkshift/domain/company/company';
import { getYearRange } from '@larkshift/domain/time/calendarDates';

import type { RecordQuery } from './recordQuery';

export function buildCentersQuery(companyId: string): RecordQuery<'centers'> {
  return {
    collectionName: 'centers',
    filters: [['companyId', '==', companyId]],
    limit: MAX_SETTING_RECORD_COUNT,
    savedAs: 'company',
  };
}

export function buildActivitiesQuery(companyId: string): RecordQuery<'activities'> {
  return {
    collectionName: 'activities',
    filters: [['companyId', '==', companyId]],
    limit: MAX_SETTING_RECORD_COUNT,
    savedAs: 'company',
  };
}

export function buildHolidaysQuery(
  companyId: string,
  firstYear: number,
  lastYear: number,
): RecordQuery<'holidays'> {
  return {
    collectionName: 'holidays',
    filters: [
      ['companyId', '==', companyId],
      ['date', '>=', getYearRange(firstYear).startDate],
      ['date', '<=', getYearRange(lastYear).endDate],
    ],
    order: ['date', 'asc'],
    savedAs: `${firstYear}-${lastYear}`,
  };
}
