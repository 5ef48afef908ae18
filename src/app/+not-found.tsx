import type { ReactNode } from 'react';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';

export default function NotFoundScreen(): ReactNode {
  return <UnavailableScreen cause="not_found" />;
}
