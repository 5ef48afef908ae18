import { idSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { Conversation } from '@/components/screens/messages/Conversation';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useEmployee } from '@/hooks/employees/useEmployee';

export default function EmployeeThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const employeeId = idSchema.safeParse(useLocalSearchParams().employeeId).data;
  const result = useEmployee(employeeId);
  if (!employeeId) return <UnavailableScreen cause="not_found" />;
  return (
    <ScreenLoader title={t('messages.title')} result={result}>
      {(employee) => <Conversation key={employee.id} employee={employee} />}
    </ScreenLoader>
  );
}
