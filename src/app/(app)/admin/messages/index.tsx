import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeePickerSheet } from '@/components/screens/employees/EmployeePickerSheet';
import { ThreadList } from '@/components/screens/messages/ThreadList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';

export default function MessageInboxScreen(): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  return (
    <Screen
      title={t('messages.title')}
      action={
        <IconButton icon="create-outline" label={t('messages.newMessage')} onPress={openPicker} />
      }
    >
      <ThreadList onStartThread={openPicker} />
      {isPickerOpen && (
        <EmployeePickerSheet
          title={t('messages.newMessage')}
          onSelect={({ id }) => router.push(`/admin/messages/${id}`)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
