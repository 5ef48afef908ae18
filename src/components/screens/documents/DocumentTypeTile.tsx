import type { DocumentType } from '@larkshift/domain/documents/employeeDocument';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/styles/colors';

const APPEARANCES: Record<DocumentType, { icon: IconName; tone: Tone }> = {
  payslip: { icon: 'cash-outline', tone: 'success' },
  contract: { icon: 'document-text-outline', tone: 'primary' },
  certificate: { icon: 'ribbon-outline', tone: 'info' },
  other: { icon: 'document-outline', tone: 'muted' },
};

export function DocumentTypeTile({ type }: { type: DocumentType }): ReactNode {
  return <IconTile {...APPEARANCES[type]} />;
}
