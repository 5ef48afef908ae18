import type { EmployeePreview } from '@larkshift/domain/shifts/contracts';
import type { Clash } from '@larkshift/domain/shifts/resolveClashes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/time/useFormatters';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 30;

interface ReviewSheetProps {
  previews: EmployeePreview[];
  onConfirm: () => void;
  onClose: () => void;
}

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

/** What a change will save, and its clashes with other shifts, holidays and leave. */
export function ReviewSheet({ previews, onConfirm, onClose }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const affectedPreviews = previews.filter((preview) => preview.shiftCount > 0);
  const shiftCount = affectedPreviews.reduce((total, preview) => total + preview.shiftCount, 0);
  const clashingPreviews = previews.filter(({ clashes }) => clashes.length > 0);
  const skippedCount = clashingPreviews
    .flatMap(({ clashes }) => clashes)
    .reduce((total, { isSkipped, count }) => total + (isSkipped ? count : 0), 0);
  const people = t('common.personCount', { count: affectedPreviews.length });

  return (
    <Sheet title={t('shiftPlanning.review.title')} onClose={onClose} isGrouped>
      {shiftCount > 0 ? (
        <Banner
          tone="primary"
          icon="calendar-outline"
          message={t('shiftPlanning.review.summary', { count: shiftCount, people })}
        />
      ) : (
        <Banner tone="muted" icon="calendar-outline" message={t('shiftPlanning.review.nothing')} />
      )}
      {skippedCount > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t('shiftPlanning.review.skipped', { count: skippedCount })}
        />
      )}
      {shiftCount > 0 && clashingPreviews.length === 0 && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('shiftPlanning.review.noClashes')}
        />
      )}
      {clashingPreviews.length > 0 && (
        <Section
          title={t('shiftPlanning.review.clashes')}
          detail={t('common.personCount', { count: clashingPreviews.length })}
        >
          {clashingPreviews.slice(0, rowCount).map(({ employeeId, fullName, clashes }) => (
            <ListRow key={employeeId} leading={<Avatar fullName={fullName} />} title={fullName}>
              {clashes.map((clash) => (
                <ClashLine key={clash.kind} clash={clash} />
              ))}
            </ListRow>
          ))}
          {clashingPreviews.length > rowCount && (
            <Button
              label={t('shiftPlanning.review.showMore')}
              variant="plain"
              onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
            />
          )}
        </Section>
      )}
      {shiftCount > 0 && (
        <Button label={t('shiftPlanning.review.save', { count: shiftCount })} onPress={onConfirm} />
      )}
      <Button label={t('common.discard.cancel')} variant="tinted" onPress={onClose} />
    </Sheet>
  );
}
