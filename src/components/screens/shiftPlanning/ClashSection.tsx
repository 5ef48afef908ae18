import type { EmployeePreview } from '@larkshift/domain/shifts/contracts';
import type { Clash } from '@larkshift/domain/shifts/resolveClashes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/time/useFormatters';

/** A sheet is not virtualized, and a plan can clash for every employee. */
const PAGE_SIZE = 20;

function ClashLine({ clash: { kind, isSkipped, count, firstDates } }: { clash: Clash }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  // A no-break space keeps each day on the line of its month.
  const dates = firstDates.map((date) => formatDate(date).replace(' ', '\u00a0')).join(', ');
  const hiddenCount = count - firstDates.length;
  return (
    <Text variant="detail" color={isSkipped ? 'warning' : 'muted'}>
      {t(isSkipped ? 'shiftPlanning.review.skippedLine' : 'shiftPlanning.review.keptLine', {
        cause: t(`shiftPlanning.review.causes.${kind}`),
        dates:
          hiddenCount > 0 ? t('shiftPlanning.review.moreDates', { dates, hiddenCount }) : dates,
      })}
    </Text>
  );
}

export function ClashSection({ previews }: { previews: EmployeePreview[] }): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <Section
      title={t('shiftPlanning.review.clashes')}
      detail={t('common.personCount', { count: previews.length })}
    >
      {previews.slice(0, rowCount).map(({ employeeId, fullName, clashes }) => (
        <ListRow key={employeeId} leading={<Avatar fullName={fullName} />} title={fullName}>
          {clashes.map((clash) => (
            <ClashLine key={clash.kind} clash={clash} />
          ))}
        </ListRow>
      ))}
      {previews.length > rowCount && (
        <Button
          label={t('shiftPlanning.review.showMore')}
          variant="plain"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
