import type { DaySummary } from '@larkshift/domain/history/monthSummary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';

import { DayFlagBadge } from './DayFlagBadge';
import { WorkedFigures } from './WorkedFigures';

export function DayOverview({ day, isClosed }: { day: DaySummary; isClosed: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <WorkedFigures {...day} />
        <BadgeRow>
          {isClosed && (
            <Badge tone="muted" icon="lock-closed-outline" label={t('history.closed')} />
          )}
          {day.flags.map((flag) => (
            <DayFlagBadge key={flag} flag={flag} />
          ))}
        </BadgeRow>
      </Card>
      {day.flags.includes('clocks_changed') && (
        <Banner tone="info" icon="time-outline" message={t('history.day.clocksChanged')} />
      )}
    </>
  );
}
