import { reactivateEmployeeContract } from '@larkshift/domain/employees/contracts';
import type { Employee } from '@larkshift/domain/employees/employee';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePasswordLink } from '@/hooks/employees/usePasswordLink';
import { showError, showSuccess } from '@/hooks/feedback/outcomeFeedback';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

import { DeactivateEmployeeSheet } from './DeactivateEmployeeSheet';
import { ShareCompanyCodeRow } from './ShareCompanyCodeRow';

export function EmployeeAccountSection({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const { sendLink } = usePasswordLink(employee.email);
  const reactivation = useCallableMutation(reactivateEmployeeContract);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, active, firstSignInAt, fullName: name } = employee;

  const reactivateEmployee = (): void =>
    reactivation.mutate(
      { employeeId: id },
      {
        onSuccess: () => showSuccess(t('employees.reactivate.done', { name })),
        onError: showError,
      },
    );

  return (
    <>
      <Section title={t('employees.person.accountSection')}>
        {active && firstSignInAt === null && <ShareCompanyCodeRow />}
        {active && firstSignInAt !== null && (
          <ListRow
            leading={<IconTile icon="key-outline" tone="muted" />}
            title={t('employees.person.sendPasswordLink')}
            showsChevron={false}
            onPress={sendLink}
          />
        )}
        <ListRow
          leading={<IconTile icon="mail-outline" tone="muted" />}
          title={t('employees.changeEmail.title')}
          onPress={() => router.push(`/admin/employees/${id}/email`)}
        />
      </Section>
      {active ? (
        <Button
          label={t('employees.deactivate.action')}
          variant="dangerPlain"
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          label={t('employees.reactivate.action')}
          variant="tinted"
          isLoading={reactivation.isPending}
          onPress={reactivateEmployee}
        />
      )}
      {isConfirming && (
        <DeactivateEmployeeSheet employee={employee} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
