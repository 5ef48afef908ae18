import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';

import { ApproverActions } from '@/components/screens/approvals/ApproverActions';
import { AttachmentRow } from '@/components/screens/files/AttachmentRow';
import { NotificationPrompt } from '@/components/screens/notifications/NotificationPrompt';
import { Section } from '@/components/ui/Section';
import { useCanDecide } from '@/hooks/approvals/useCanDecide';
import { useSession } from '@/hooks/session/useSession';

import { CancelRequestButton } from './CancelRequestButton';
import { RequestSummaryCard } from './RequestSummaryCard';
import { RequestTimeline } from './RequestTimeline';

export function RequestDetail({ request }: { request: EmployeeRequest }): ReactNode {
  const isOwn = useSession().employee.id === request.employeeId;
  const isApprover = useCanDecide()(request.employeeId) && request.verified;
  const isPending = request.status === 'pending';
  return (
    <>
      <RequestSummaryCard request={request} showsLeaveImpact={isApprover && isPending} />
      {request.attachmentUrl !== null && (
        <Section>
          <AttachmentRow record={request} />
        </Section>
      )}
      <RequestTimeline request={request} />
      {isOwn && isPending && <NotificationPrompt topic="requests" />}
      {isApprover && <ApproverActions request={request} />}
      {isOwn && <CancelRequestButton request={request} />}
    </>
  );
}
