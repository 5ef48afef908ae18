import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DecidedRequestList } from '@/components/screens/approvals/DecidedRequestList';
import { DecisionSheet, type PendingDecision } from '@/components/screens/approvals/DecisionSheet';
import { PendingApprovalList } from '@/components/screens/approvals/PendingApprovalList';
import { SelectionFooter } from '@/components/screens/approvals/SelectionFooter';
import { NotificationPrompt } from '@/components/screens/notifications/NotificationPrompt';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { formatPendingCount } from '@/hooks/approvals/usePendingApprovalCount';
import { usePendingApprovals } from '@/hooks/approvals/usePendingApprovals';
import { useRequestSelection } from '@/hooks/approvals/useRequestSelection';

export default function ApprovalsScreen(): ReactNode {
  const { t } = useTranslation();
  const [showsPending, setShowsPending] = useState(true);
  const [pendingDecision, setPendingDecision] = useState<PendingDecision | null>(null);
  const result = usePendingApprovals();
  const requests = result.data ?? [];
  const selection = useRequestSelection(requests);
  const isSelecting = showsPending && selection.isActive;
  // Back ends the selection first, as in the system's own lists.
  usePreventRemove(isSelecting, () => selection.setActive(false));

  const pendingLabel =
    requests.length > 0
      ? t('approvals.pendingWithCount', { pendingCount: formatPendingCount(requests.length) })
      : t('approvals.pending');
  const header = (
    <>
      <SegmentedControl
        value={showsPending}
        onChange={setShowsPending}
        options={[
          { value: true, label: pendingLabel },
          { value: false, label: t('approvals.decided') },
        ]}
      />
      <NotificationPrompt />
    </>
  );

  return (
    <Screen
      title={t('approvals.title')}
      action={
        (isSelecting || (showsPending && requests.length > 1)) && (
          <TextButton
            label={t(isSelecting ? 'common.done' : 'approvals.select')}
            onPress={() => selection.setActive(!isSelecting)}
          />
        )
      }
      footer={
        isSelecting && (
          <SelectionFooter
            selection={selection}
            requestCount={requests.length}
            onDecide={(decision) =>
              setPendingDecision({ requests: selection.selectedRequests, decision })
            }
          />
        )
      }
    >
      {showsPending ? (
        <PendingApprovalList
          header={header}
          result={result}
          selection={selection}
          onDecide={setPendingDecision}
        />
      ) : (
        <DecidedRequestList header={header} />
      )}
      {pendingDecision && (
        <DecisionSheet
          {...pendingDecision}
          onClose={() => {
            setPendingDecision(null);
            if (selection.selectedRequests.length === 0) selection.setActive(false);
          }}
        />
      )}
    </Screen>
  );
}
