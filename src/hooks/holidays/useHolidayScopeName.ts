import { useTranslation } from 'react-i18next';

import { useCenterNames } from '../shifts/useCenterNames';

/** Returns the function that names who a holiday applies to. */
export function useHolidayScopeName(): (centerId: string | null) => string {
  const { t } = useTranslation();
  const getCenterName = useCenterNames();
  return (centerId) => (centerId === null ? t('holidays.wholeCompany') : getCenterName(centerId));
}
