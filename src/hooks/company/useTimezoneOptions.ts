import { listTimezonesContract } from '@larkshift/domain/company/contracts';

import { formatTimezone, formatUtcOffset } from '@/i18n/formatTimezone';
import { callFunction } from '@/services/callFunction';

import { mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useFetchedQuery } from '../queries/useFetchedQuery';

interface TimezoneOption {
  value: string;
  label: string;
  description: string;
}

/** Lists the zones of the same region as currentTimezone first. */
export function useTimezoneOptions(currentTimezone: string): QueryResult<TimezoneOption[]> {
  const result = useFetchedQuery(['timezones'], (backend) =>
    callFunction(backend, listTimezonesContract, {}),
  );
  const regionPrefix = `${currentTimezone.split('/')[0]}/`;
  const getRank = (timezone: string): number => (timezone.startsWith(regionPrefix) ? 0 : 1);
  return mapQueryResult(result, (zones) =>
    zones
      .map(({ timezone, offsetMinutes }) => ({
        value: timezone,
        label: formatTimezone(timezone),
        description: formatUtcOffset(offsetMinutes),
      }))
      .sort((first, second) => getRank(first.value) - getRank(second.value)),
  );
}
