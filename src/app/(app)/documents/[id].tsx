import { idSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { DocumentViewer } from '@/components/screens/documents/DocumentViewer';

export default function DocumentScreen(): ReactNode {
  const documentId = idSchema.safeParse(useLocalSearchParams().id).data;
  if (!documentId) return <UnavailableScreen cause="not_found" />;
  return <DocumentViewer key={documentId} documentId={documentId} />;
}
