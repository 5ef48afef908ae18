import type { ShiftSelection } from '@larkshift/domain/shifts/contracts';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { calculateSpanMinutes, getShiftDetails } from '@larkshift/domain/shifts/shiftDetails';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useEmployee } from '@/hooks/employees/useEmployee';
import { useSession } from '@/hooks/session/useSession';
import { useShiftChange } from '@/hooks/shiftPlanning/useShiftChange';
import { useShiftForm } from '@/hooks/shiftPlanning/useShiftForm';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

import { FormErrorNotice } from './FormErrorNotice';
import { ReviewSheet } from './ReviewSheet';
import { ShiftFields } from './ShiftFields';

const SCOPES: ShiftSelection['scope'][] = ['one', 'following'];

export function EditShiftForm({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const fullName = useEmployee(shift.employeeId).data?.fullName ?? '';
  const { theoreticalMinutes, ...details } = getShiftDetails(shift, useSession().company.timezone);
  const form = useShiftForm({
    ...details,
    date: shift.date,
    employeeIds: [shift.employeeId],
    breakMinutes: String(Math.max(0, calculateSpanMinutes(details) - theoreticalMinutes)),
  });
  const change = useShiftChange();
  const [scope, setScope] = useState<ShiftSelection['scope']>('one');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const selection = { shiftId: shift.id, scope };

  return (
    <FormScreen
      title={t('shiftPlanning.edit.title')}
      submitLabel={t('common.save')}
      onSubmit={form.handleSubmit(({ source }) =>
        change.submitEdit({ ...selection, date: source.startDate, details: source.details }),
      )}
      isDirty={form.formState.isDirty}
      mutation={change.mutation}
      footer={<FormErrorNotice errors={form.formState.errors} />}
      isConfirmedInSheet={change.isDeleted || change.hasClashes}
      successMessage={t(
        change.isDeleted ? 'shiftPlanning.edit.deleted' : 'shiftPlanning.edit.saved',
      )}
    >
      <Section>
        <ListRow
          leading={<Avatar fullName={fullName} />}
          title={fullName}
          subtitle={capitalizeText(formatDate(shift.date, 'full'))}
        />
      </Section>
      {shift.seriesId !== null && (
        <SegmentedControl
          options={SCOPES.map((value) => ({
            value,
            label: t(`shiftPlanning.edit.scopes.${value}`),
          }))}
          value={scope}
          onChange={(nextScope) => {
            // Only a single shift can move to another date.
            form.setValue('date', shift.date);
            setScope(nextScope);
          }}
        />
      )}
      <ShiftFields form={form} dateLabel={scope === 'one' ? t('shiftPlanning.date') : null} />
      <Button
        label={t(`shiftPlanning.edit.deleteLabels.${scope}`)}
        variant="dangerPlain"
        icon="trash-outline"
        disabled={change.mutation.isPending}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {change.review && <ReviewSheet {...change.review} />}
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t(`shiftPlanning.edit.deleteTitles.${scope}`)}
          message={t('shiftPlanning.edit.deleteMessage', { name: fullName })}
          confirmLabel={t('shiftPlanning.edit.delete')}
          isDestructive
          onConfirm={() => {
            setIsConfirmingDeletion(false);
            change.submitDeletion(selection);
          }}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}
