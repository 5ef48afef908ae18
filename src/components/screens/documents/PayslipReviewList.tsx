import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import type { PayslipEntry, PayslipReview } from '@/hooks/documents/usePayslipReview';

import { PayslipRow } from './PayslipRow';
import { PayslipSheet } from './PayslipSheet';

const SECTIONS = ['unassigned', 'refused', 'matched', 'sent'] as const;

function getSectionKey({ status }: PayslipEntry): (typeof SECTIONS)[number] {
  return status === 'refused' || status === 'matched' || status === 'sent' ? status : 'unassigned';
}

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
  const sections = SECTIONS.map((key) => ({
    key,
    title: t(`documents.payslips.sections.${key}`),
    items: entries.filter((entry) => getSectionKey(entry) === key),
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
