import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Skeleton } from '@/components/ui/Skeleton';
import type { RequestSelection } from '@/hooks/approvals/useRequestSelection';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import type { PagedQueryResult } from '@/hooks/queries/usePagedQuery';

import { ApprovalCard } from './ApprovalCard';
import type { PendingDecision } from './DecisionSheet';

interface PendingApprovalListProps {
  header: ReactNode;
  result: PagedQueryResult<EmployeeRequest>;
  selection: RequestSelection;
  onDecide: (decision: PendingDecision) => void;
}

export function PendingApprovalList({
  header,
  result,
  selection,
  onDecide,
}: PendingApprovalListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupedList
      // A section per request draws each one as its own card.
      result={mapQueryResult(result, (requests) =>
        requests.map((request) => ({ key: request.id, items: [request] })),
      )}
      getKey={({ id }) => id}
      renderRow={(request) => (
        <ApprovalCard
          request={request}
          selection={
            selection.isActive
              ? {
                  isSelected: selection.selectedRequests.includes(request),
                  onToggle: () => selection.toggleRequest(request.id),
                }
              : null
          }
          onDecide={(decision) => onDecide({ requests: [request], decision })}
        />
      )}
      onEndReached={result.loadMore}
      header={header}
      skeleton={<Skeleton cardHeight={120} rowCount={2} />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('approvals.empty.pendingTitle')}
          message={t('approvals.empty.pendingMessage')}
        />
      }
    />
  );
}
