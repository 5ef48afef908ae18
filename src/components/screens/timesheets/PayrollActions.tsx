import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useToday } from '@/hooks/time/useCurrentTime';
import type { MonthTimesheets } from '@/hooks/timesheets/useMonthTimesheets';

import { CloseMonthSheet } from './CloseMonthSheet';
import { ExportSheet } from './ExportSheet';
import { ReopenMonthSheet } from './ReopenMonthSheet';

export function PayrollActions({ timesheets }: { timesheets: MonthTimesheets }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'export' | 'close' | 'reopen' | null>(null);
  const { month, period, blockerList, rows } = timesheets;
  const status = period.data?.status;
  const hasRows = status !== undefined && Boolean(rows.data?.length);
  const hasEnded = month < getDateMonth(useToday());
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ButtonRow>
        {status !== 'closing' && (
          <Button
            label={t('timesheets.export.action')}
            icon="share-outline"
            variant={status === 'closed' ? 'filled' : 'tinted'}
            disabled={!hasRows}
            onPress={() => setOpenSheet('export')}
          />
        )}
        {(status === 'closed' || status === 'closing') && (
          <Button
            label={t('timesheets.reopen.action')}
            icon="lock-open-outline"
            variant="tinted"
            onPress={() => setOpenSheet('reopen')}
          />
        )}
        {status !== 'closed' && hasEnded && (
          <Button
            label={t('timesheets.close.action')}
            icon="lock-closed-outline"
            disabled={!hasRows || blockerList.data?.blockerCount !== 0}
            onPress={() => setOpenSheet('close')}
          />
        )}
      </ButtonRow>
      {openSheet === 'export' && (
        <ExportSheet month={month} isDraft={status !== 'closed'} onClose={closeSheet} />
      )}
      {openSheet === 'close' && (
        <CloseMonthSheet month={month} onRefused={blockerList.retry} onClose={closeSheet} />
      )}
      {openSheet === 'reopen' && <ReopenMonthSheet month={month} onClose={closeSheet} />}
    </>
  );
}
