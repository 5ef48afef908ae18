import type { Employee } from '@larkshift/domain/employees/employee';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { PayslipEntry } from '@/hooks/documents/usePayslipReview';

import { EmployeePickerSheet } from '../employees/EmployeePickerSheet';
import { FilePreviewSheet } from '../files/FilePreviewSheet';

interface PayslipSheetProps {
  entry: PayslipEntry;
  onAssign: (employee: Employee) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Shows the PDF itself, since its name may not tell whose it is. */
export function PayslipSheet({ entry, onAssign, onRemove, onClose }: PayslipSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const employee = entry.status === 'matched' ? entry.employee : null;
  return (
    <FilePreviewSheet file={entry.file} onClose={onClose}>
      {employee && (
        <Banner
          tone="success"
          icon="person-outline"
          message={t('documents.payslips.goesTo', {
            name: employee.fullName,
            employeeNo: employee.employeeNo,
          })}
        />
      )}
      {entry.status !== 'refused' && (
        <Button label={t('documents.payslips.assign')} onPress={() => setIsPickerOpen(true)} />
      )}
      <Button label={t('documents.payslips.remove')} variant="dangerTinted" onPress={onRemove} />
      {isPickerOpen && (
        <EmployeePickerSheet
          title={t('documents.payslips.assign')}
          selectedId={employee?.id}
          onSelect={onAssign}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FilePreviewSheet>
  );
}
