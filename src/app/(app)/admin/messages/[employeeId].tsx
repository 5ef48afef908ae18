import { idSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { Conversation } from '@/components/screens/messages/Conversation';
import { ConversationPlaceholder } from '@/components/screens/messages/ConversationPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useEmployee } from '@/hooks/employees/useEmployee';

export default function EmployeeThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const employeeId = idSchema.safeParse(useLocalSearchParams().employeeId).data;
  const result = useEmployee(employeeId);
  if (!employeeId) return <UnavailableScreen cause="not_found" />;
  if (result.data) return <Conversation key={employeeId} employee={result.data} />;
  return (
    <Screen title={t('messages.title')}>
      <ConversationPlaceholder result={result} side="hr" />
    </Screen>
  );
}
