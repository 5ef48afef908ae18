import type { HolidayPreview } from '@larkshift/domain/holidays/contracts';
import { ViolationError } from '@larkshift/domain/violations/violation';

import type { CallerContext } from '../core/context';
import { loadCompany } from '../core/loadRecords';
import { decodeUtf8 } from '../parsing/decodeUtf8';
import { findClosedMonths } from '../timesheets/closedMonths';
import { parseHolidayCalendar } from './parseHolidayCalendar';
import { toHolidayName } from './toHolidayName';

/** Returns one entry per date, with the names of that date's events joined. Writes nothing. */
export async function handlePreviewHolidayImport(
  context: CallerContext,
  { base64, year }: { base64: string; year: number },
): Promise<HolidayPreview> {
  const { companyId } = context.caller;
  const { timezone } = await loadCompany(context, companyId);
  const text = decodeUtf8(Buffer.from(base64, 'base64'), 'calendar_not_utf8');
  const entries = parseHolidayCalendar({ text, year, timezone });
  if (entries.length === 0) throw new ViolationError('calendar_empty', { year });

  const namesByDate = new Map<string, string>();
  for (const { date, name } of entries) {
    const earlierName = namesByDate.get(date);
    namesByDate.set(date, earlierName ? toHolidayName(`${earlierName} / ${name}`) : name);
  }
  const closedMonths = await context.db.runTransaction(
    (transaction) =>
      findClosedMonths(context, transaction, { companyId, dates: [...namesByDate.keys()] }),
    { readOnly: true },
  );
  return { holidays: [...namesByDate].map(([date, name]) => ({ date, name })), closedMonths };
}
