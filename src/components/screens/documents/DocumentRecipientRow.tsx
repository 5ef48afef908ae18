import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/hooks/session/useSession';
import { useFormatters } from '@/hooks/time/useFormatters';

/** Tells HR whose document this is, and whether they opened it. */
export function DocumentRecipientRow({ document }: { document: EmployeeDocument }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timezone } = useSession().company;
  const formatDay = (at: number): string => formatDate(getLocalDate(at, timezone), 'shortWithYear');
  const sentLabel = t('documents.company.sentOn', { date: formatDay(document.uploadedAt) });
  const openedLabel =
    document.openedAt === null
      ? t('documents.company.notOpened')
      : t('documents.company.openedOn', { date: formatDay(document.openedAt) });
  return (
    <ListRow
      title={document.employeeName}
      subtitle={`${sentLabel} · ${openedLabel}`}
      leading={<Avatar fullName={document.employeeName} />}
    />
  );
}
