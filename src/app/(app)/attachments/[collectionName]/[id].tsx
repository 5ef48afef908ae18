import { idSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { AttachmentViewer } from '@/components/screens/files/AttachmentViewer';

const paramsSchema = z.object({ collectionName: z.enum(['requests', 'messages']), id: idSchema });

export default function AttachmentScreen(): ReactNode {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  if (!params) return <UnavailableScreen cause="not_found" />;
  return <AttachmentViewer collectionName={params.collectionName} recordId={params.id} />;
}
