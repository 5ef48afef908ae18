import type { Employee } from '@larkshift/domain/employees/employee';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSession } from '../session/useSession';

interface CorrectionLink {
  label: string;
  openForm: (date: string) => void;
}

/** Returns null for a manager viewing a report: only the employee and HR file corrections. */
export function useCorrectionLink({ id: employeeId }: Employee): CorrectionLink | null {
  const { t } = useTranslation();
  const { employee: user } = useSession();
  const isOwn = user.id === employeeId;
  if (!isOwn && user.role !== 'hr') return null;
  return {
    label: t(isOwn ? 'corrections.request' : 'corrections.file'),
    openForm: (date) => router.push({ pathname: '/corrections/new', params: { date, employeeId } }),
  };
}
