import { companySchema } from '@larkshift/domain/company/company';
import { type CompanyChanges, updateCompanyContract } from '@larkshift/domain/company/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/Switch';
import { showError } from '@/hooks/feedback/outcomeFeedback';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';
import { useSession } from '@/hooks/session/useSession';

/** Each control saves at once, and shows its new value while the save is under way. */
export function ClockingSettings(): ReactNode {
  const { t } = useTranslation();
  const update = useCallableMutation(updateCompanyContract);
  const company = { ...useSession().company, ...(update.isPending && update.variables.changes) };
  const saveChanges = (changes: CompanyChanges): void =>
    update.mutate({ changes }, { onError: showError });

  return (
    <>
      <Section title={t('company.settings.clockingSection')}>
        <FieldRow
          label={t('company.settings.allocateByCenter')}
          description={t('company.settings.allocateByCenterHint')}
        >
          <Switch
            label={t('company.settings.allocateByCenter')}
            value={company.allocateByCenter}
            onChange={(allocateByCenter) => saveChanges({ allocateByCenter })}
          />
        </FieldRow>
      </Section>
      <Section
        title={t('company.settings.locationSection')}
        footer={t('company.settings.locationHint')}
      >
        {companySchema.shape.locationPolicy.options.map((locationPolicy) => {
          const isSelected = locationPolicy === company.locationPolicy;
          return (
            <ListRow
              key={locationPolicy}
              role="radio"
              aria-checked={isSelected}
              title={t(`company.locationPolicies.${locationPolicy}.title`)}
              subtitle={t(`company.locationPolicies.${locationPolicy}.description`)}
              showsChevron={false}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'primary' : 'muted'}
                  size={24}
                />
              }
              onPress={() => saveChanges({ locationPolicy })}
            />
          );
        })}
      </Section>
    </>
  );
}
