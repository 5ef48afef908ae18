import type { ReactNode } from 'react';

import { Conversation } from '@/components/screens/messages/Conversation';
import { useSession } from '@/hooks/session/useSession';

export default function MessagesScreen(): ReactNode {
  return <Conversation employee={useSession().employee} />;
}
