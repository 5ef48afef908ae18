import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportActions } from '@/components/screens/employeeImport/ImportActions';
import { ImportIntro } from '@/components/screens/employeeImport/ImportIntro';
import { ImportPreviewList } from '@/components/screens/employeeImport/ImportPreviewList';
import { InviteStatus } from '@/components/screens/employeeImport/InviteStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useEmployeeImport } from '@/hooks/employeeImport/useEmployeeImport';
import { useInviteDelivery } from '@/hooks/employeeImport/useInviteDelivery';
import { useSession } from '@/hooks/session/useSession';

export default function EmployeeImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { code } = useSession().company;
  const delivery = useInviteDelivery();
  const employeeImport = useEmployeeImport(delivery.sendInvites);
  const { fileName, preview, people, isDone } = employeeImport;

  return (
    <Screen
      title={t('employeeImport.title')}
      footer={!delivery.progress && <ImportActions employeeImport={employeeImport} />}
    >
      {preview && !isDone ? (
        <ImportPreviewList fileName={fileName} preview={preview} people={people} />
      ) : (
        <ScrollContent>
          {isDone && (
            <EmptyState
              icon="checkmark"
              tone="success"
              title={t('employeeImport.done.title', { count: people.length })}
              message={t('employeeImport.done.message', { code })}
            />
          )}
          <InviteStatus delivery={delivery} />
          {!isDone && <ImportIntro />}
        </ScrollContent>
      )}
    </Screen>
  );
}
