import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PayslipBatchForm } from '@/components/screens/documents/PayslipBatchForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { usePayslipRecipients } from '@/hooks/documents/usePayslipRecipients';

export default function PayslipBatchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('documents.payslips.title')} result={usePayslipRecipients()}>
      {(employees) => <PayslipBatchForm employees={employees} />}
    </FormLoader>
  );
}
