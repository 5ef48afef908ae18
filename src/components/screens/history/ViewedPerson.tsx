import type { Employee } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/session/useSession';

import { describeEmployee } from '../employees/describeEmployee';

/** Names whose hours the screen shows. Renders nothing for the user's own. */
export function ViewedPerson({ employee }: { employee: Employee }): ReactNode {
  if (useSession().employee.id === employee.id) return null;
  return (
    <Section>
      <ListRow
        leading={<Avatar fullName={employee.fullName} />}
        title={employee.fullName}
        subtitle={describeEmployee(employee)}
      />
    </Section>
  );
}
