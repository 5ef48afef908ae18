import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { EmployeeImport } from '@/hooks/employeeImport/useEmployeeImport';

import { ImportProgress } from './ImportProgress';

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
    return (
      <ImportProgress label={t('employeeImport.creating', { ...progress })} progress={progress} />
    );
  }
  return (
    <>
      <ErrorBanner error={employeeImport.error} />
      {people.length > 0 && (
        <Button
          label={t('employeeImport.preview.submit', { count: people.length })}
          onPress={employeeImport.createPeople}
        />
      )}
      <Button
        label={t(fileName ? 'employeeImport.chooseAnotherFile' : 'employeeImport.chooseFile')}
        variant={people.length > 0 ? 'tinted' : 'filled'}
        isLoading={employeeImport.isReading}
        onPress={employeeImport.chooseFile}
      />
    </>
  );
}
