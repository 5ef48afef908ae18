import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListRow } from '@/components/ui/ListRow';
import type { ImportedDay } from '@/hooks/holidays/useHolidayImport';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

interface ImportedDayRowProps {
  day: ImportedDay;
  onToggle: () => void;
}

export function ImportedDayRow({ day, onToggle }: ImportedDayRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const texts = { title: day.name, subtitle: capitalizeText(formatDate(day.date, 'full')) };

  if (day.status === 'alreadyAdded' || day.status === 'monthClosed') {
    const badge = <Badge tone="muted" label={t(`holidays.import.${day.status}`)} />;
    return <ListRow {...texts} titleColor="muted" trailing={badge} />;
  }
  return (
    <ChoiceRow
      {...texts}
      role="checkbox"
      isSelected={day.status === 'selected'}
      onPress={onToggle}
    />
  );
}
