import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { describeViolation } from '@/hooks/feedback/describeError';
import { useSession } from '@/hooks/session/useSession';
import { useFormatters } from '@/hooks/time/useFormatters';
import type { Tone } from '@/styles/colors';

const STEP_APPEARANCE = {
  sent: { icon: 'paper-plane-outline', tone: 'primary' },
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  declined: { icon: 'close-circle-outline', tone: 'danger' },
  cancelled: { icon: 'remove-circle-outline', tone: 'muted' },
  shortened: { icon: 'cut-outline', tone: 'warning' },
  revoked: { icon: 'arrow-undo-outline', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface TimelineStepProps {
  type: keyof typeof STEP_APPEARANCE;
  title: string;
  at?: number | null;
  comment?: string;
}

function TimelineStep({ type, title, at, comment }: TimelineStepProps): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  const { timezone } = useSession().company;
  const subtitle = at
    ? `${formatDate(getLocalDate(at, timezone), 'shortWithYear')} · ${formatTime(at)}`
    : undefined;
  return (
    <ListRow leading={<IconTile {...STEP_APPEARANCE[type]} />} title={title} subtitle={subtitle}>
      {Boolean(comment) && <Text selectable>{comment}</Text>}
    </ListRow>
  );
}

function DecisionStep({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const { status, violation, decidedByName: name, decidedAt: at } = request;
  if (status === 'pending') {
    const title = t(
      request.verified ? 'requests.detail.awaitingDecision' : 'requests.detail.checking',
    );
    return <TimelineStep type="pending" title={title} />;
  }
  if (violation) {
    const title = t('requests.detail.declinedAutomatically');
    const comment = describeViolation(violation);
    return <TimelineStep type="declined" title={title} at={at} comment={comment} />;
  }
  if (name === null) {
    return <TimelineStep type="cancelled" title={t('requests.detail.cancelledByOwner')} />;
  }
  // Revoked leave has the status "cancelled" and keeps its approval.
  const decision = status === 'declined' ? 'declined' : 'approved';
  const title = request.selfApproved
    ? t('requests.detail.selfApproved', { name })
    : t(`requests.detail.decidedBy.${decision}`, { name });
  return <TimelineStep type={decision} title={title} at={at} comment={request.decisionComment} />;
}

export function RequestTimeline({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { filedByName, createdAt, amendments } = request;
  return (
    <Section title={t('requests.detail.timeline')}>
      <TimelineStep
        type="sent"
        title={
          filedByName
            ? t('requests.detail.filedBy', { name: filedByName })
            : t('requests.detail.sent')
        }
        at={createdAt}
      />
      <DecisionStep request={request} />
      {amendments.map(({ type, actorName, reason, ...amendment }, index) => {
        const dates = formatDateRange({
          startDate: amendment.previousStartDate,
          endDate: amendment.previousEndDate,
        });
        const previousDates = t('requests.detail.previousDates', { dates });
        return (
          <TimelineStep
            key={index}
            type={type}
            title={t(`requests.detail.amendedBy.${type}`, { name: actorName })}
            at={amendment.createdAt}
            comment={type === 'shortened' ? `${reason}\n${previousDates}` : reason}
          />
        );
      })}
    </Section>
  );
}
