/** "offline" means that there is no saved copy; with one, the status is "ready". */
type QueryStatus = 'loading' | 'offline' | 'error' | 'ready';

export interface QueryResult<Data> {
  status: QueryStatus;
  data: Data | undefined;
  /** With the status "error": the rules refused the read, as they do for a missing record. */
  isDenied?: boolean;
  retry: () => void;
}

export function getQueryStatus(state: {
  hasData: boolean;
  hasFailed: boolean;
  isOnline: boolean;
}): QueryStatus {
  if (!state.isOnline) return state.hasData ? 'ready' : 'offline';
  if (state.hasFailed) return 'error';
  return state.hasData ? 'ready' : 'loading';
}

export function mapQueryResult<Data, Mapped>(
  result: QueryResult<Data>,
  mapData: (data: Data) => Mapped,
): QueryResult<Mapped> {
  return { ...result, data: result.data === undefined ? undefined : mapData(result.data) };
}

const STATUS_PRECEDENCE = ['error', 'offline', 'loading'] as const;

/** Has data once every result has. */
export function combineQueryResults<Data extends Record<string, unknown>>(results: {
  [Key in keyof Data]: QueryResult<Data[Key]>;
}): QueryResult<Data> {
  const entries = Object.entries<QueryResult<unknown>>(results);
  const statuses = entries.map(([, result]) => result.status);
  const hasData = entries.every(([, result]) => result.data !== undefined);
  return {
    status: STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'ready',
    // Object.fromEntries cannot express that each key keeps its own type.
    data: hasData
      ? (Object.fromEntries(entries.map(([key, result]) => [key, result.data])) as Data)
      : undefined,
    isDenied: entries.some(([, result]) => result.isDenied),
    retry: () => entries.forEach(([, result]) => result.retry()),
  };
}
