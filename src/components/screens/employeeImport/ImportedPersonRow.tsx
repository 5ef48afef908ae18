import type { ImportedPerson } from '@larkshift/domain/employeeImport/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatWeekdays } from '@/i18n/formatWeekdays';

export function ImportedPersonRow({ person }: { person: ImportedPerson }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { fullName, employeeNo, email, position, role, managerEmail } = person;
  const allowance = t('employeeImport.preview.allowance', { days: person.annualLeaveDays });
  const lines = [
    position ? `${employeeNo} · ${position}` : employeeNo,
    email,
    `${formatWeekdays(language, person.workWeekdays)} · ${allowance}`,
  ];
  if (managerEmail) lines.push(t('employeeImport.preview.manager', { name: managerEmail }));
  return (
    <ListRow leading={<Avatar fullName={fullName} />} title={fullName} subtitle={lines.join('\n')}>
      {role !== 'employee' && (
        <Text variant="detailStrong" color="info">
          {t(`common.roles.${role}`)}
        </Text>
      )}
    </ListRow>
  );
}
