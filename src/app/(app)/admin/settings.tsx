import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivitiesSection } from '@/components/screens/company/ActivitiesSection';
import { ClockingSettings } from '@/components/screens/company/ClockingSettings';
import { CompanyDetailsSection } from '@/components/screens/company/CompanyDetailsSection';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('company.settings.title')}>
      <ScrollContent>
        <CompanyDetailsSection />
        <ClockingSettings />
        <ActivitiesSection />
      </ScrollContent>
    </Screen>
  );
}
