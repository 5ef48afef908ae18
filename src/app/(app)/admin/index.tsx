import { type ReactNode, useState } from 'react';

import { AttentionSection } from '@/components/screens/admin/AttentionSection';
import { CompanySection } from '@/components/screens/admin/CompanySection';
import { PresenceCard } from '@/components/screens/admin/PresenceCard';
import { RemainingSetupSection } from '@/components/screens/admin/RemainingSetupSection';
import { SetupChecklist } from '@/components/screens/admin/SetupChecklist';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCompanyOverview } from '@/hooks/admin/useCompanyOverview';
import { useCenters } from '@/hooks/company/useCompanyRecords';
import { useSession } from '@/hooks/session/useSession';
import { useIsFirstRender } from '@/hooks/useIsFirstRender';

export default function AdminHomeScreen(): ReactNode {
  const { name } = useSession().company;
  const { data: overview, status } = useCompanyOverview();
  const [isSetupSkipped, setIsSetupSkipped] = useState(false);
  const isFirstRender = useIsFirstRender();
  const remainingSteps = overview?.remainingSteps ?? [];
  const [nextStep] = remainingSteps;
  // The centers are saved on the phone, so a company that has one shows its links without a wait.
  const hasCenter = Boolean(useCenters().data?.length);

  // Until it has a center and people, a company has nothing for the home screen to count.
  if ((nextStep === 'center' || nextStep === 'employees') && !isSetupSkipped) {
    return (
      <SetupChecklist
        nextStep={nextStep}
        remainingSteps={remainingSteps}
        onSkip={() => setIsSetupSkipped(true)}
      />
    );
  }
  return (
    <Screen title={name}>
      <ScrollContent>
        {isFirstRender || (status === 'loading' && !hasCenter) ? (
          <Skeleton cardHeight={20} />
        ) : (
          <>
            <PresenceCard />
            <RemainingSetupSection steps={remainingSteps} />
            <AttentionSection />
            <CompanySection overview={overview} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
