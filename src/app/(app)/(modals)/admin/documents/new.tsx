import { idSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentForm } from '@/components/screens/documents/DocumentForm';

export default function NewDocumentScreen(): ReactNode {
  const employeeId = idSchema.safeParse(useLocalSearchParams().employeeId).data ?? null;
  return <DocumentForm employeeId={employeeId} />;
}
