import type { ImportedPerson, ImportPreview } from '@larkshift/domain/employeeImport/contracts';
import type { ImportProblem } from '@larkshift/domain/employeeImport/importProblem';
import { DEFAULT_ANNUAL_LEAVE_DAYS } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList, type ListSection } from '@/components/ui/GroupedList';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

import { ImportedPersonRow, ProblemRow } from './ImportPreviewRows';

type PreviewItem = ImportProblem | ImportedPerson;

interface ImportPreviewListProps {
  fileName: string;
  preview: ImportPreview;
  people: ImportedPerson[];
}

function getItemKey(item: PreviewItem): string {
  return 'code' in item ? `${item.rowNumber}/${item.columnName}/${item.code}` : item.email;
}

export function ImportPreviewList({
  fileName,
  preview,
  people,
}: ImportPreviewListProps): ReactNode {
  const { t } = useTranslation();
  const { problems, existingCount, defaultAllowanceCount, ignoredColumnNames } = preview;
  const sections: ListSection<PreviewItem>[] = [
    { key: 'problems', title: t('employeeImport.preview.problems'), items: problems },
    { key: 'people', title: t('employeeImport.preview.people'), items: people },
  ];
  const notes = [
    existingCount > 0 && t('employeeImport.preview.existingCount', { count: existingCount }),
    ignoredColumnNames.length > 0 &&
      t('employeeImport.preview.ignoredColumns', { columnNames: ignoredColumnNames.join(', ') }),
  ];

  return (
    <GroupedList
      result={{ status: 'ready', data: sections, retry: () => undefined }}
      getKey={getItemKey}
      renderRow={(item) =>
        'code' in item ? <ProblemRow problem={item} /> : <ImportedPersonRow person={item} />
      }
      header={
        <>
          <Section>
            <ListRow
              leading={<IconTile icon="grid-outline" tone="success" />}
              title={fileName}
              subtitle={notes.filter(Boolean).join('\n')}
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
      }
      empty={
        <EmptyState
          icon="people-outline"
          title={t('employeeImport.preview.nobodyNewTitle')}
          message={t('employeeImport.preview.nobodyNewMessage')}
        />
      }
    />
  );
}
