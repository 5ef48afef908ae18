import type { Holiday } from '@larkshift/domain/holidays/holiday';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/time/useFormatters';

export function HolidayRow({ holiday, scope }: { holiday: Holiday; scope: string }): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <ListRow
      leading={<DateTile date={holiday.date} />}
      title={holiday.name}
      subtitle={scope}
      accessibilityLabel={[holiday.name, formatDate(holiday.date, 'full'), scope].join(', ')}
      onPress={() => router.push(`/admin/holidays/${holiday.id}`)}
    />
  );
}
