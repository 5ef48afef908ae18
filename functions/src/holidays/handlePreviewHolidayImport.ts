import type { HolidayPreview } from '@larkshift/domain/holidays/contracts';
import { MAX_NAME_LENGTH } from '@larkshift/domain/records/fieldSchemas';
import { ViolationError } from '@larkshift/domain/violations/violation';

import type { CallerContext } from '../core/context';
import { loadCompany } from '../core/loadRecords';
import { findClosedMonths } from '../timesheets/closedMonths';
import { parseHolidayCalendar } from './parseHolidayCalendar';

function decodeText(base64: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(Buffer.from(base64, 'base64'));
  } catch {
    throw new ViolationError('calendar_not_utf8');
  }
}

/** Returns one entry per date, with the names of that date's events joined. Writes nothing. */
export async function handlePreviewHolidayImport(
  context: CallerContext,
  { base64, year }: { base64: string; year: number },
): Promise<HolidayPreview> {
  const { companyId } = context.caller;
  const { timezone } = await loadCompany(context, companyId);
  const entries = parseHolidayCalendar({ text: decodeText(base64), year, timezone });
  if (entries.length === 0) throw new ViolationError('calendar_empty', { year });

  const namesByDate = new Map<string, string>();
  for (const { date, name } of entries) {
    const earlierName = namesByDate.get(date);
    const joinedName = earlierName ? `${earlierName} / ${name}` : name;
    namesByDate.set(date, joinedName.slice(0, MAX_NAME_LENGTH));
  }
  const closedMonths = await context.db.runTransaction(
    (transaction) =>
      findClosedMonths(context, transaction, { companyId, dates: [...namesByDate.keys()] }),
    { readOnly: true },
  );
  return { holidays: [...namesByDate].map(([date, name]) => ({ date, name })), closedMonths };
}
