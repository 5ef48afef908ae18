import { companySchema } from '@larkshift/domain/company/company';
import { type CompanyChanges, updateCompanyContract } from '@larkshift/domain/company/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showError } from '@/hooks/feedback/outcomeFeedback';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';
import { useSession } from '@/hooks/session/useSession';

/** Each control saves at once, and shows its new value while the save is under way. */
export function ClockingSettings(): ReactNode {
  const { t } = useTranslation();
  const update = useCallableMutation(updateCompanyContract);
  const company = { ...useSession().company, ...(update.isPending && update.variables.changes) };
  // mutate would report only the last of two saves that overlap.
  const saveChanges = (changes: CompanyChanges): void =>
    void update.mutateAsync({ changes }).catch(showError);

  return (
    <>
      <Section title={t('company.settings.clockingSection')}>
        <SwitchRow
          label={t('company.settings.allocateByCenter')}
          description={t('company.settings.allocateByCenterHint')}
          value={company.allocateByCenter}
          onChange={(allocateByCenter) => saveChanges({ allocateByCenter })}
        />
      </Section>
      <Section
        title={t('company.settings.locationSection')}
        footer={t('company.settings.locationHint')}
      >
        {companySchema.shape.locationPolicy.options.map((locationPolicy) => (
          <ChoiceRow
            key={locationPolicy}
            role="radio"
            isSelected={locationPolicy === company.locationPolicy}
            title={t(`company.locationPolicies.${locationPolicy}.title`)}
            subtitle={t(`company.locationPolicies.${locationPolicy}.description`)}
            onPress={() => saveChanges({ locationPolicy })}
          />
        ))}
      </Section>
    </>
  );
}
