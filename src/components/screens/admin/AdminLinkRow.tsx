import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/styles/colors';

const LINKS = {
  approvals: { icon: 'checkmark-done-outline', tone: 'warning', path: '/team/approvals' },
  messages: { icon: 'chatbubbles-outline', tone: 'primary', path: '/admin/messages' },
  timesheets: { icon: 'stats-chart-outline', tone: 'danger', path: '/team/timesheets' },
  employees: { icon: 'people-outline', tone: 'primary', path: '/admin/employees' },
  shifts: { icon: 'calendar-outline', tone: 'info', path: '/admin/shifts' },
  documents: { icon: 'cloud-upload-outline', tone: 'success', path: '/admin/documents' },
  centers: { icon: 'business-outline', tone: 'primary', path: '/admin/centers' },
  holidays: { icon: 'flag-outline', tone: 'warning', path: '/admin/holidays' },
  settings: { icon: 'settings-outline', tone: 'muted', path: '/admin/settings' },
  activityLog: { icon: 'receipt-outline', tone: 'muted', path: '/admin/activity-log' },
} satisfies Record<string, { icon: IconName; tone: Tone; path: string }>;

interface AdminLinkRowProps {
  name: keyof typeof LINKS;
  value?: string;
  badgeLabel?: string;
}

export function AdminLinkRow({ name, value, badgeLabel }: AdminLinkRowProps): ReactNode {
  const title = useTranslation().t(`admin.links.${name}`);
  const { icon, tone, path } = LINKS[name];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      value={value}
      trailing={badgeLabel !== undefined && <Badge label={badgeLabel} tone={tone} />}
      accessibilityLabel={[title, value, badgeLabel].filter(Boolean).join(', ')}
      onPress={() => router.push(path)}
    />
  );
}
