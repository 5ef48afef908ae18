import type { EmployeePreview } from '@larkshift/domain/shifts/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { ClashSection } from './ClashSection';

interface ReviewSheetProps {
  previews: EmployeePreview[];
  onConfirm: () => void;
  onClose: () => void;
}

/** What a change will save, and its clashes with other shifts, holidays and leave. */
export function ReviewSheet({ previews, onConfirm, onClose }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const affectedPreviews = previews.filter((preview) => preview.shiftCount > 0);
  const shiftCount = affectedPreviews.reduce((total, preview) => total + preview.shiftCount, 0);
  const clashingPreviews = previews.filter(({ clashes }) => clashes.length > 0);
  const skippedCount = clashingPreviews
    .flatMap(({ clashes }) => clashes)
    .reduce((total, { isSkipped, count }) => total + (isSkipped ? count : 0), 0);
  const people = t('common.personCount', { count: affectedPreviews.length });

  const footer = (
    <>
      {shiftCount > 0 && (
        <Button label={t('shiftPlanning.review.save', { count: shiftCount })} onPress={onConfirm} />
      )}
      <Button label={t('common.discard.cancel')} variant="tinted" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('shiftPlanning.review.title')} onClose={onClose} isGrouped footer={footer}>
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
      {clashingPreviews.length > 0 && <ClashSection previews={clashingPreviews} />}
    </Sheet>
  );
}
