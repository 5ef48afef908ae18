import { listTimezonesContract } from '@larkshift/domain/company/contracts';

import { formatTimezone, formatUtcOffset } from '@/i18n/formatTimezone';
import { callFunction } from '@/services/callFunction';

import { mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useFetchedQuery } from '../queries/useFetchedQuery';
import { useSession } from '../session/useSession';

interface TimezoneOption {
  value: string;
  label: string;
  description?: string;
}

/** Lists the company's timezone first, then the rest of its region, then all others. */
export function useTimezoneOptions(): QueryResult<TimezoneOption[]> {
  const currentTimezone = useSession().company.timezone;
  const result = useFetchedQuery(['timezones'], (backend) =>
    callFunction(backend, listTimezonesContract, {}),
  );
  const regionPrefix = `${currentTimezone.split('/')[0]}/`;
  const getRank = (timezone: string): number => (timezone.startsWith(regionPrefix) ? 0 : 1);

  return mapQueryResult(result, (zones) => {
    const options = zones.map(({ timezone, offsetMinutes }) => ({
      value: timezone,
      label: formatTimezone(timezone),
      description: formatUtcOffset(offsetMinutes),
    }));
    // create-company accepts aliases, such as Asia/Kolkata, that the server's list leaves out.
    const aliasOption = { value: currentTimezone, label: formatTimezone(currentTimezone) };
    return [
      options.find(({ value }) => value === currentTimezone) ?? aliasOption,
      ...options
        .filter(({ label }) => label !== aliasOption.label)
        .sort((first, second) => getRank(first.value) - getRank(second.value)),
    ];
  });
}
