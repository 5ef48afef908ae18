import { useTranslation } from 'react-i18next';

import { useFormatters } from '../time/useFormatters';

/** Returns a function that gives the default title of a payslip, in the uploader's language. */
export function usePayslipTitle(): (period: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (period) =>
    t('documents.payslipTitle', { monthName: formatDate(`${period}-01`, 'monthName') });
}
