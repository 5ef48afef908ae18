import type { Employee } from '@larkshift/domain/employees/employee';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showError } from '../feedback/outcomeFeedback';
import { useDayTimeFormatter } from '../history/useDayTimeFormatter';
import type { MonthHistory } from '../history/useMonthHistory';
import { useSession } from '../session/useSession';
import { useToday } from '../time/useCurrentTime';
import { useFormatters } from '../time/useFormatters';
import { useDependencies } from '../useDependencies';
import { buildStatementHtml } from './buildStatementHtml';

/** Renders the PDF on the phone, so it also works offline. */
export function useShareStatement(
  employee: Employee,
  { summary, timesheet, corrections }: MonthHistory,
): UseMutationResult<void, unknown, void> {
  const { t } = useTranslation();
  const { localFiles } = useDependencies();
  const { company } = useSession();
  const today = useToday();
  const formatters = useFormatters();
  const formatDayTime = useDayTimeFormatter(summary.timezone);
  const person = timesheet ?? employee;

  return useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      const html = buildStatementHtml({
        companyName: company.name,
        person,
        summary,
        corrections,
        isClosed: timesheet !== null,
        today,
        t,
        formatters,
        formatDayTime,
      });
      const displayName = `${t('history.statement.title')} ${summary.month} ${person.fullName}.pdf`;
      await localFiles.shareFile(await localFiles.renderPdf(html), displayName);
    },
    onError: showError,
  });
}
