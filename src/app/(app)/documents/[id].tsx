import type { ReactNode } from 'react';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { DocumentViewer } from '@/components/screens/documents/DocumentViewer';
import { useIdParam } from '@/hooks/useIdParam';

export default function DocumentScreen(): ReactNode {
  const documentId = useIdParam();
  if (!documentId) return <UnavailableScreen cause="not_found" />;
  return <DocumentViewer key={documentId} documentId={documentId} />;
}
