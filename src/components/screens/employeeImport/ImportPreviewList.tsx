import type { ImportedPerson } from '@larkshift/domain/employeeImport/contracts';
import type { ImportProblem } from '@larkshift/domain/employeeImport/importProblem';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList, type ListSection } from '@/components/ui/GroupedList';

import { ImportedPersonRow } from './ImportedPersonRow';
import { ImportProblemRow } from './ImportProblemRow';

type PreviewItem = ImportProblem | ImportedPerson;

interface ImportPreviewListProps {
  problems: ImportProblem[];
  people: ImportedPerson[];
  header: ReactNode;
}

function getItemKey(item: PreviewItem): string {
  return 'code' in item ? `${item.rowNumber}/${item.columnName}/${item.code}` : item.email;
}

export function ImportPreviewList({ problems, people, header }: ImportPreviewListProps): ReactNode {
  const { t } = useTranslation();
  const sections: ListSection<PreviewItem>[] = [
    { key: 'problems', title: t('employeeImport.preview.problems'), items: problems },
    { key: 'people', title: t('employeeImport.preview.people'), items: people },
  ];

  return (
    <GroupedList
      result={{ status: 'ready', data: sections, retry: () => undefined }}
      getKey={getItemKey}
      renderRow={(item) =>
        'code' in item ? <ImportProblemRow problem={item} /> : <ImportedPersonRow person={item} />
      }
      header={header}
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
