import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import {
  formatPendingCount,
  usePendingApprovalCount,
} from '@/hooks/approvals/usePendingApprovalCount';
import { useUnreadThreadCount } from '@/hooks/messages/useUnreadThreadCount';
import { useCloseBlockers } from '@/hooks/timesheets/useCloseBlockers';
import { useDuePayrollMonth } from '@/hooks/timesheets/useDuePayrollMonth';

import { AdminLinkRow } from './AdminLinkRow';

function formatBadgeCount(count: number): string | undefined {
  return count > 0 ? formatPendingCount(count) : undefined;
}

function TimesheetsLinkRow({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const count = useCloseBlockers(month).data?.blockerCount ?? 0;
  const badgeLabel = count > 0 ? t('admin.toFix', { count }) : undefined;
  return <AdminLinkRow name="timesheets" badgeLabel={badgeLabel} />;
}

export function AttentionSection(): ReactNode {
  const { t } = useTranslation();
  const dueMonth = useDuePayrollMonth().data;
  return (
    <Section title={t('admin.needsYou')}>
      <AdminLinkRow name="approvals" badgeLabel={formatBadgeCount(usePendingApprovalCount())} />
      <AdminLinkRow name="messages" badgeLabel={formatBadgeCount(useUnreadThreadCount())} />
      {dueMonth ? <TimesheetsLinkRow month={dueMonth} /> : <AdminLinkRow name="timesheets" />}
    </Section>
  );
}
