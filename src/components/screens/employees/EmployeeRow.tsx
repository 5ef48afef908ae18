import type { Employee } from '@larkshift/domain/employees/employee';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';

import { describeEmployee } from './describeEmployee';

const BADGE_TONES = { invited: 'warning', manager: 'primary', hr: 'info' } as const;

function selectBadge({ active, firstSignInAt, role }: Employee): keyof typeof BADGE_TONES | null {
  if (!active) return null;
  if (firstSignInAt === null) return 'invited';
  return role === 'employee' ? null : role;
}

export function EmployeeRow({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const subtitle = describeEmployee(employee);
  const badge = selectBadge(employee);
  const badgeLabel = badge ? t(`employees.badges.${badge}`) : '';
  return (
    <ListRow
      leading={<Avatar fullName={employee.fullName} />}
      title={employee.fullName}
      subtitle={subtitle}
      trailing={badge && <Badge label={badgeLabel} tone={BADGE_TONES[badge]} />}
      accessibilityLabel={[employee.fullName, subtitle, badgeLabel].filter(Boolean).join(', ')}
      onPress={() => router.push(`/admin/employees/${employee.id}`)}
    />
  );
}
