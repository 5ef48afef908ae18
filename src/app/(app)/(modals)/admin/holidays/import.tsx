import type { ReactNode } from 'react';

import { HolidayImportForm } from '@/components/screens/holidays/HolidayImportForm';
import { useHolidayParams } from '@/hooks/holidays/useHolidayParams';

export default function HolidayImportScreen(): ReactNode {
  const { year, centerId } = useHolidayParams();
  return <HolidayImportForm initialYear={year} initialCenterId={centerId} />;
}
