import {
  exportPayrollContract,
  PAYROLL_FORMATS,
  type PayrollFormat,
} from '@larkshift/domain/timesheets/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useSpreadsheetShare } from '@/hooks/files/useSpreadsheetShare';
import { useFormatters } from '@/hooks/time/useFormatters';

interface ExportSheetProps {
  month: string;
  isDraft: boolean;
  onClose: () => void;
}

/** Stays open under the share sheet, which iOS cannot present while a modal is closing. */
export function ExportSheet({ month, isDraft, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [format, setFormat] = useState<PayrollFormat>('xlsx');
  const share = useSpreadsheetShare(exportPayrollContract);
  const footer = (
    <>
      <ErrorBanner error={share.error} />
      <Button
        label={t('timesheets.export.share')}
        icon="share-outline"
        isLoading={share.isPending}
        onPress={() => share.mutate({ month, format, language }, { onSuccess: onClose })}
      />
    </>
  );

  return (
    <Sheet
      title={t('timesheets.export.title', { month })}
      onClose={onClose}
      isGrouped
      hasCloseButton
      footer={footer}
    >
      {isDraft && (
        <Banner tone="warning" icon="lock-open-outline" message={t('timesheets.export.draft')} />
      )}
      <Section>
        {PAYROLL_FORMATS.map((option) => (
          <ChoiceRow
            key={option}
            role="radio"
            isSelected={option === format}
            title={t(`timesheets.export.formats.${option}.title`)}
            subtitle={t(`timesheets.export.formats.${option}.description`)}
            onPress={() => setFormat(option)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
