import type { Employee } from '@larkshift/domain/employees/employee';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormScreen } from '@/components/ui/FormScreen';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import { usePayslipFiles } from '@/hooks/documents/usePayslipFiles';
import { usePayslipReview } from '@/hooks/documents/usePayslipReview';
import { usePayslipUpload } from '@/hooks/documents/usePayslipUpload';
import { usePeriodOptions } from '@/hooks/documents/usePeriodOptions';

import { PayslipBatchFields } from './PayslipBatchFields';
import { PayslipReviewList } from './PayslipReviewList';

/** Stays open until every file is sent or left out, so that none is forgotten. */
export function PayslipBatchForm({ employees }: { employees: Employee[] }): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(usePeriodOptions().payrollMonth);
  const review = usePayslipReview(employees, period);
  const upload = usePayslipUpload(period, (id, outcome) => review.changeEntry(id, { outcome }));
  const picker = usePayslipFiles((files) => {
    upload.reset();
    review.replaceFiles(files);
  });

  const { entries } = review;
  const matchedEntries = entries.flatMap((entry) => (entry.status === 'matched' ? entry : []));
  const matchCount = matchedEntries.length;
  const sentCount = entries.filter(({ status }) => status === 'sent').length;
  const unsentCount = entries.length - sentCount;
  const totalCount = sentCount + matchCount;
  const hasFiles = entries.length > 0;
  const sentMessage = t('documents.payslips.sentCount', { count: sentCount });
  const summary = [
    ...(sentCount > 0 ? [sentMessage] : []),
    ...(matchCount > 0 ? [t('documents.payslips.matchCount', { count: matchCount })] : []),
  ].join(' ');

  return (
    <FormScreen
      isList
      title={t('documents.payslips.title')}
      submitLabel={
        hasFiles
          ? t('documents.payslips.submit', { count: matchCount })
          : t('documents.payslips.choose')
      }
      onSubmit={hasFiles ? () => upload.mutate(matchedEntries) : picker.selectFiles}
      isSubmitDisabled={hasFiles && matchCount === 0}
      isDirty={false}
      isConfirmedInSheet
      mutation={{
        isPending: upload.isPending || picker.isSelecting,
        isSuccess: hasFiles && unsentCount === 0,
        error: picker.error ?? upload.error,
      }}
      successMessage={sentMessage}
      footer={
        upload.isPending && (
          <ProgressStatus
            label={t('documents.payslips.progress', { sentCount, totalCount })}
            doneCount={sentCount}
            totalCount={totalCount}
          />
        )
      }
    >
      <PayslipReviewList
        review={review}
        isSending={upload.isPending}
        header={
          <>
            <PayslipBatchFields
              period={period}
              files={entries.map(({ file }) => file)}
              onChangePeriod={upload.isPending || sentCount > 0 ? null : setPeriod}
              onSelectFiles={upload.isPending ? null : picker.selectFiles}
            />
            {summary !== '' && (
              <Banner tone="success" icon="checkmark-circle-outline" message={summary} />
            )}
          </>
        }
      />
      <DiscardGuard
        hasUnsavedChanges={unsentCount > 0}
        texts={{
          title: t('documents.payslips.exit.title', { count: unsentCount }),
          message: t('documents.payslips.exit.message'),
          confirmLabel: t('documents.payslips.exit.confirm'),
          cancelLabel: t('documents.payslips.exit.cancel'),
        }}
      />
    </FormScreen>
  );
}
