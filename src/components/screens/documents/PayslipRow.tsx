import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { PayslipEntry } from '@/hooks/documents/usePayslipReview';
import { describeViolation } from '@/hooks/feedback/describeError';

const PROBLEM_ICONS = {
  unmatched: 'help-outline',
  ambiguous: 'copy-outline',
  other_period: 'calendar-outline',
  refused: 'alert-outline',
} as const;

interface PayslipRowProps {
  entry: PayslipEntry;
  onPress: (() => void) | undefined;
}

export function PayslipRow({ entry, onPress }: PayslipRowProps): ReactNode {
  const { t } = useTranslation();
  if (entry.status !== 'matched' && entry.status !== 'sent') {
    return (
      <ListRow
        title={entry.file.name}
        subtitle={
          entry.status === 'refused'
            ? describeViolation(entry.violation)
            : t(`documents.payslips.causes.${entry.status}`)
        }
        leading={<IconTile icon={PROBLEM_ICONS[entry.status]} tone="danger" />}
        onPress={onPress}
      />
    );
  }
  const { fullName, active } = entry.employee;
  const labels = [fullName, entry.file.name, !active && t('documents.payslips.deactivated')];
  return (
    <ListRow
      title={fullName}
      subtitle={entry.file.name}
      accessibilityLabel={labels.filter(Boolean).join(', ')}
      leading={<Avatar fullName={fullName} />}
      trailing={
        entry.status === 'sent' ? (
          <Icon name="checkmark-circle" color="success" />
        ) : (
          !active && <Badge tone="muted" label={t('documents.payslips.deactivated')} />
        )
      }
      onPress={entry.status === 'sent' ? undefined : onPress}
    />
  );
}
