import type { Holiday } from '@larkshift/domain/holidays/holiday';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { RequestRow } from './RequestRow';

interface AbsenceListProps {
  requests: EmployeeRequest[];
  holidays: Holiday[];
  emptyText: string;
}

export function AbsenceList({ requests, holidays, emptyText }: AbsenceListProps): ReactNode {
  const { t } = useTranslation();
  if (requests.length === 0 && holidays.length === 0) {
    return (
      <Card>
        <Text color="muted" align="center">
          {emptyText}
        </Text>
      </Card>
    );
  }
  return (
    <>
      {requests.length > 0 && (
        <Section title={t('requests.calendar.absences')}>
          {requests.map((request) => (
            <RequestRow key={request.id} request={request} />
          ))}
        </Section>
      )}
      {holidays.length > 0 && (
        <Section title={t('requests.calendar.holidays')}>
          {holidays.map(({ id, date, name }) => (
            <ListRow key={id} leading={<DateTile date={date} />} title={name} />
          ))}
        </Section>
      )}
    </>
  );
}
