import { deactivateEmployeeContract } from '@larkshift/domain/employees/contracts';
import type { Employee } from '@larkshift/domain/employees/employee';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showSuccess } from '@/hooks/feedback/outcomeFeedback';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';
import { spacing } from '@/styles/tokens';

import { ReleasedReportsNotice } from './ReleasedReportsNotice';

interface DeactivateEmployeeSheetProps {
  employee: Employee;
  onClose: () => void;
}

export function DeactivateEmployeeSheet({
  employee,
  onClose,
}: DeactivateEmployeeSheetProps): ReactNode {
  const { t } = useTranslation();
  const deactivation = useCallableMutation(deactivateEmployeeContract);
  const [removesUpcomingShifts, setRemovesUpcomingShifts] = useState(true);
  const name = employee.fullName;
  const handleSuccess = (): void => {
    showSuccess(t('employees.deactivate.done', { name }));
    onClose();
  };

  return (
    <ConfirmSheet
      title={t('employees.deactivate.title', { name })}
      message={t('employees.deactivate.message')}
      confirmLabel={t('employees.deactivate.confirm')}
      isDestructive
      mutation={deactivation}
      onConfirm={() =>
        deactivation.mutate(
          { employeeId: employee.id, removesUpcomingShifts },
          { onSuccess: handleSuccess },
        )
      }
      onClose={onClose}
    >
      <ReleasedReportsNotice manager={employee} />
      <View style={styles.unpadded}>
        <SwitchRow
          label={t('employees.deactivate.removeShifts')}
          value={removesUpcomingShifts}
          onChange={setRemovesUpcomingShifts}
        />
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ unpadded: { marginHorizontal: -spacing.lg } });
