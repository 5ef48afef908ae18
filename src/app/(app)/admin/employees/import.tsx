import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportActions } from '@/components/screens/employeeImport/ImportActions';
import { ImportIntro } from '@/components/screens/employeeImport/ImportIntro';
import { ImportPreviewList } from '@/components/screens/employeeImport/ImportPreviewList';
import { ImportSummary } from '@/components/screens/employeeImport/ImportSummary';
import { InviteStatus } from '@/components/screens/employeeImport/InviteStatus';
import { ErrorBanner } from '@/components/ui/Banner';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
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
  const { preview, people, isDone } = employeeImport;

  return (
    <Screen
      title={t('employeeImport.title')}
      footer={!delivery.progress && <ImportActions employeeImport={employeeImport} />}
    >
      {preview && !isDone ? (
        <ImportPreviewList
          problems={preview.problems}
          people={people}
          header={<ImportSummary employeeImport={employeeImport} preview={preview} />}
        />
      ) : (
        <ScrollContent>
          <ErrorBanner error={employeeImport.readError} />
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
      <DiscardGuard
        hasUnsavedChanges={employeeImport.progress !== null || delivery.progress !== null}
        texts={{
          title: t('employeeImport.exit.title'),
          message: t('employeeImport.exit.message'),
          confirmLabel: t('employeeImport.exit.confirm'),
          cancelLabel: t('employeeImport.exit.cancel'),
        }}
      />
    </Screen>
  );
}
