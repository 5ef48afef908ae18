import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import type { PayslipReview } from '@/hooks/documents/usePayslipReview';

import { groupPayslipEntries } from './groupPayslipEntries';
import { PayslipRow } from './PayslipRow';
import { PayslipSheet } from './PayslipSheet';

const SECTION_KEYS = ['unassigned', 'refused', 'repeated', 'matched', 'sent'] as const;

interface PayslipReviewListProps {
  review: PayslipReview;
  isSending: boolean;
  header: ReactNode;
}

export function PayslipReviewList({
  review: { entries, changeEntry },
  isSending,
  header,
}: PayslipReviewListProps): ReactNode {
  const { t } = useTranslation();
  const [openEntryId, setOpenEntryId] = useState<number | null>(null);
  const openEntry = entries.find(({ id }) => id === openEntryId);
  const groups = groupPayslipEntries(entries);
  const sections = SECTION_KEYS.map((key) => ({
    key,
    title: t(`documents.payslips.sections.${key}`),
    detail: t('documents.payslips.fileCount', { count: groups[key].length }),
    items: groups[key],
  }));
  return (
    <>
      <GroupedList
        result={{ status: 'ready', data: sections, retry: () => undefined }}
        getKey={(entry) => String(entry.id)}
        renderRow={(entry) => (
          <PayslipRow
            entry={entry}
            onPress={isSending ? undefined : () => setOpenEntryId(entry.id)}
          />
        )}
        header={header}
        empty={
          <EmptyState
            icon="documents-outline"
            title={t('documents.payslips.emptyTitle')}
            message={t('documents.payslips.emptyMessage')}
          />
        }
      />
      {openEntry && (
        <PayslipSheet
          entry={openEntry}
          onAssign={(assignee) => changeEntry(openEntry.id, { assignee })}
          onRemove={() => {
            setOpenEntryId(null);
            changeEntry(openEntry.id, { isRemoved: true });
          }}
          onClose={() => setOpenEntryId(null)}
        />
      )}
    </>
  );
}
