import type { DaySummary, MonthSummary } from '@larkshift/domain/history/monthSummary';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { TimesheetContent } from '@larkshift/domain/timesheets/timesheet';
import type { TFunction } from 'i18next';

import { capitalizeText, formatDuration, formatSignedDuration } from '@/i18n/formatters';
import { formatTimezone } from '@/i18n/formatTimezone';

import { describeCorrection } from '../history/describeCorrection';
import { describeDayLeave, describeMonthLeave } from '../history/describeLeaveDays';
import { listElapsedDays } from '../history/listElapsedDays';
import type { DayTimeFormatter } from '../history/useDayTimeFormatter';
import type { Formatters } from '../time/useFormatters';
import { type Html, renderHtml } from './renderHtml';
import { STATEMENT_STYLES } from './statementStyles';

const COLUMNS = ['date', 'start', 'end', 'breaks', 'worked', 'scheduled', 'notes'] as const;

interface Statement {
  companyName: string;
  person: Pick<TimesheetContent, 'fullName' | 'employeeNo' | 'department'>;
  summary: MonthSummary;
  corrections: EmployeeRequest[];
  isClosed: boolean;
  today: string;
  t: TFunction;
  formatters: Pick<Formatters, 'language' | 'formatDate' | 'formatMonth'>;
  formatDayTime: DayTimeFormatter;
}

function renderCells(texts: string[]): Html[] {
  return texts.map((text) => renderHtml`<td>${text}</td>`);
}

function formatMinuteCells(minutes: DaySummary | MonthSummary['totals']): string[] {
  return [minutes.breakMinutes, minutes.workedMinutes, minutes.scheduledToDateMinutes].map(
    (value) => (value === 0 ? '–' : formatDuration(value)),
  );
}

function renderDay({ t, formatters, formatDayTime }: Statement, day: DaySummary): Html {
  const notes = [
    ...(day.holidayName ? [day.holidayName] : []),
    ...describeDayLeave(t, day),
    ...(day.sessionCount > 1 ? [t('history.sessionCount', { count: day.sessionCount })] : []),
    ...day.flags.map((flag) => t(`history.flags.${flag}`)),
  ];
  return renderHtml`<tr>${renderCells([
    formatters.formatDate(day.date, 'medium'),
    ...[day.start, day.end].map((at) => (at === null ? '–' : formatDayTime(at, day.date))),
    ...formatMinuteCells(day),
    notes.join(' · '),
  ])}</tr>`;
}

function renderTotals({ t, summary }: Statement): Html {
  const { totals } = summary;
  const figures = [
    [t('history.statement.columns.worked'), formatDuration(totals.workedMinutes)],
    [t('history.statement.columns.scheduled'), formatDuration(totals.scheduledToDateMinutes)],
    [t('history.statement.difference'), formatSignedDuration(totals.differenceMinutes)],
    [t('history.day.night'), formatDuration(totals.nightMinutes)],
    [t('history.statement.holidayHours'), formatDuration(totals.holidayMinutes)],
  ] as const;
  return renderHtml`
    <dl>${figures.map(([label, value]) => renderHtml`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
    <p class="muted">${describeMonthLeave(t, summary).join(' · ')}</p>`;
}

function renderCorrections(statement: Statement): Html[] {
  const { t, formatters, formatDayTime, summary } = statement;
  const format = { timezone: summary.timezone, formatDayTime };
  const rows = statement.corrections
    .filter((request) => request.status === 'approved')
    .map((request) => {
      const { times, details } = describeCorrection(t, request, format);
      const date = formatters.formatDate(request.startDate, 'medium');
      return renderHtml`<tr>${renderCells([date, times, details.join(' · ')])}</tr>`;
    });
  if (rows.length === 0) return [];
  return [renderHtml`<h2>${t('history.day.corrections')}</h2><table>${rows}</table>`];
}

/** Returns the monthly statement as one A4 document that loads no external resource. */
export function buildStatementHtml(statement: Statement): string {
  const { t, formatters, person, summary, today } = statement;
  const days = listElapsedDays(summary, today);
  const totalCells = [
    t('history.statement.total'),
    '',
    '',
    ...formatMinuteCells(summary.totals),
    '',
  ];
  const issueDate = formatters.formatDate(today, 'shortWithYear');

  return renderHtml`<!doctype html>
<html lang="${formatters.language}">
<head><meta charset="utf-8"><title>${t('history.statement.title')}</title>${STATEMENT_STYLES}</head>
<body>
  <header>
    <div>
      <h1>${t('history.statement.title')}</h1>
      <p><strong>${capitalizeText(formatters.formatMonth(summary.month))}</strong></p>
    </div>
    <div>
      <p><strong>${person.fullName}</strong></p>
      <p class="muted">${[person.employeeNo, person.department].filter(Boolean).join(' · ')}</p>
      <p class="muted">${statement.companyName}</p>
    </div>
  </header>
  ${renderTotals(statement)}
  <table class="days">
    <thead><tr>${COLUMNS.map((column) => renderHtml`<th>${t(`history.statement.columns.${column}`)}</th>`)}</tr></thead>
    <tbody>
      ${days.map((day) => renderDay(statement, day))}
      <tr class="total">${renderCells(totalCells)}</tr>
    </tbody>
  </table>
  ${renderCorrections(statement)}
  <footer class="muted">
    <p>${t(statement.isClosed ? 'history.statement.final' : 'history.statement.provisional')}</p>
    <p>${t('history.statement.footer', { timezone: formatTimezone(summary.timezone), date: issueDate })}</p>
  </footer>
</body>
</html>`.markup;
}
