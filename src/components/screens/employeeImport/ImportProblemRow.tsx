import type { ImportProblem } from '@larkshift/domain/employeeImport/importProblem';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

export function ImportProblemRow({ problem }: { problem: ImportProblem }): ReactNode {
  const { t } = useTranslation();
  const { code, rowNumber, columnName } = problem;
  return (
    <ListRow
      leading={<IconTile icon="alert-circle-outline" tone="danger" />}
      title={
        columnName === null
          ? t('employeeImport.preview.row', { rowNumber })
          : t('employeeImport.preview.cell', { rowNumber, columnName })
      }
      subtitle={t(`employeeImport.problems.${code}`, { replace: problem })}
    />
  );
}
