import { useTranslation } from 'react-i18next';

import { useCenters } from '../company/useCompanyRecords';

/** Returns the function that names who a holiday applies to. */
export function useHolidayScopeName(): (centerId: string | null) => string {
  const { t } = useTranslation();
  const { data: centers = [] } = useCenters();
  return (centerId) =>
    centerId === null
      ? t('holidays.wholeCompany')
      : (centers.find((center) => center.id === centerId)?.name ?? '');
}
