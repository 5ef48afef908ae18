import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { ShortenLeaveForm } from '@/components/screens/approvals/ShortenLeaveForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useLiveRecord } from '@/hooks/queries/useLiveQuery';
import { useIdParam } from '@/hooks/useIdParam';

function ShortenLeaveScreen({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('approvals.amend.shorten')} result={useLiveRecord('requests', requestId)}>
      {(request) => <ShortenLeaveForm request={request} />}
    </FormLoader>
  );
}

export default function ShortenLeaveRoute(): ReactNode {
  const requestId = useIdParam();
  if (!requestId) return <UnavailableScreen cause="not_found" />;
  return <ShortenLeaveScreen requestId={requestId} />;
}
