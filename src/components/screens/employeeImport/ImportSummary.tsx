import type { ImportPreview } from '@larkshift/domain/employeeImport/contracts';
import { DEFAULT_ANNUAL_LEAVE_DAYS } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { EmployeeImport } from '@/hooks/employeeImport/useEmployeeImport';

interface ImportSummaryProps {
  employeeImport: EmployeeImport;
  preview: ImportPreview;
}

export function ImportSummary({
  employeeImport: { fileName, people, progress, chooseFile },
  preview: { problems, existingCount, defaultAllowanceCount, ignoredColumnNames },
}: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const notes = [
    existingCount > 0 && t('employeeImport.preview.existingCount', { count: existingCount }),
    ignoredColumnNames.length > 0 &&
      t('employeeImport.preview.ignoredColumns', { columnNames: ignoredColumnNames.join(', ') }),
  ].filter(Boolean);
  // With nobody to import, the screen's main button chooses the file.
  const canChooseFile = people.length > 0 && !progress;

  return (
    <>
      <Section footer={notes.length > 0 ? notes.join('\n') : undefined}>
        <ListRow
          leading={<IconTile icon="grid-outline" tone="success" />}
          title={fileName}
          subtitle={canChooseFile ? t('employeeImport.chooseAnotherFile') : undefined}
          onPress={canChooseFile ? chooseFile : undefined}
        />
      </Section>
      {problems.length > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t('employeeImport.preview.problemCount', { count: problems.length })}
        />
      )}
      {people.length > 0 && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('employeeImport.preview.newCount', { count: people.length })}
        />
      )}
      {people.length > 0 && defaultAllowanceCount > 0 && (
        <Banner
          tone="warning"
          icon="sunny-outline"
          message={t('employeeImport.preview.defaultAllowance', {
            count: defaultAllowanceCount,
            days: DEFAULT_ANNUAL_LEAVE_DAYS,
          })}
        />
      )}
    </>
  );
}
