import type { Decision } from '@larkshift/domain/requests/contracts';
import { type EmployeeRequest, isLeaveCategory } from '@larkshift/domain/requests/employeeRequest';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { DecisionButtons } from './DecisionButtons';
import { DecisionSheet } from './DecisionSheet';
import { RevokeLeaveSheet } from './RevokeLeaveSheet';

/** A sheet outlives the button that opened it, because the status changes before the reply. */
export function ApproverActions({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const [decision, setDecision] = useState<Decision | null>(null);
  const [isRevoking, setIsRevoking] = useState(false);
  const isApprovedLeave = request.status === 'approved' && isLeaveCategory(request.category);
  return (
    <>
      {request.status === 'pending' && <DecisionButtons onDecide={setDecision} />}
      {isApprovedLeave && request.startDate !== request.endDate && (
        <Button
          variant="tinted"
          label={t('approvals.amend.shorten')}
          onPress={() => router.push(`/team/leave/${request.id}/shorten`)}
        />
      )}
      {isApprovedLeave && (
        <Button
          variant="dangerPlain"
          label={t('approvals.amend.revoke')}
          onPress={() => setIsRevoking(true)}
        />
      )}
      {decision && (
        <DecisionSheet requests={[request]} decision={decision} onClose={() => setDecision(null)} />
      )}
      {isRevoking && <RevokeLeaveSheet request={request} onClose={() => setIsRevoking(false)} />}
    </>
  );
}
