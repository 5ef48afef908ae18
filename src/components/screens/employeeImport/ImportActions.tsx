import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import type { EmployeeImport } from '@/hooks/employeeImport/useEmployeeImport';

export function ImportActions({ employeeImport }: { employeeImport: EmployeeImport }): ReactNode {
  const { t } = useTranslation();
  const { people, progress, fileName } = employeeImport;

  if (employeeImport.isDone) {
    return (
      <Button
        label={t('employeeImport.done.viewEmployees')}
        onPress={() => router.dismissTo('/admin/employees')}
      />
    );
  }
  if (progress) {
    return <ProgressStatus label={t('employeeImport.creating', { ...progress })} {...progress} />;
  }
  if (people.length === 0) {
    return (
      <Button
        label={t(fileName ? 'employeeImport.chooseAnotherFile' : 'employeeImport.chooseFile')}
        isLoading={employeeImport.isReading}
        onPress={employeeImport.chooseFile}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={employeeImport.creationError} />
      <Button
        label={t('employeeImport.preview.submit', { count: people.length })}
        onPress={employeeImport.createPeople}
      />
    </>
  );
}
