import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { RequestDetail } from '@/components/screens/requests/RequestDetail';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLiveRecord } from '@/hooks/queries/useLiveQuery';
import { useIdParam } from '@/hooks/useIdParam';

function RequestScreen({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const result = useLiveRecord('requests', requestId);
  return (
    <Screen title={t('requests.detail.title')}>
      <ScrollContent>
        <QueryView result={result} skeleton={<Skeleton cardHeight={70} rowCount={2} />}>
          {(request) => <RequestDetail request={request} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

export default function RequestRoute(): ReactNode {
  const requestId = useIdParam();
  if (!requestId) return <UnavailableScreen cause="not_found" />;
  return <RequestScreen requestId={requestId} />;
}
