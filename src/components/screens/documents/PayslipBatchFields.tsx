import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { ValueButton } from '@/components/ui/ValueButton';
import { usePeriodOptions } from '@/hooks/documents/usePeriodOptions';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatFileSize } from '@/i18n/formatFileSize';
import { capitalizeText } from '@/i18n/formatters';
import type { LocalFile } from '@/ports/files';

interface PayslipBatchFieldsProps {
  period: string;
  files: LocalFile[];
  /** A null handler makes its field read-only. */
  onChangePeriod: ((period: string) => void) | null;
  onSelectFiles: (() => void) | null;
}

export function PayslipBatchFields({
  period,
  files,
  onChangePeriod,
  onSelectFiles,
}: PayslipBatchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatMonth } = useFormatters();
  const { options } = usePeriodOptions();
  const monthLabel = t('documents.upload.month');
  const filesLabel = t('documents.payslips.files');
  const totalSizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  const summary =
    files.length === 0
      ? t('common.none')
      : t('documents.payslips.fileSummary', {
          count: files.length,
          size: formatFileSize(language, totalSizeBytes),
        });
  return (
    <Section>
      {onChangePeriod ? (
        <SelectRow label={monthLabel} options={options} value={period} onChange={onChangePeriod} />
      ) : (
        <FieldRow label={monthLabel} value={capitalizeText(formatMonth(period))} />
      )}
      {onSelectFiles && files.length > 0 ? (
        <FieldRow label={filesLabel}>
          <ValueButton label={filesLabel} value={summary} onPress={onSelectFiles} />
        </FieldRow>
      ) : (
        <FieldRow label={filesLabel} value={summary} />
      )}
    </Section>
  );
}
