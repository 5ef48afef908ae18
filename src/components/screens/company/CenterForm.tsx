import type { Center } from '@larkshift/domain/company/center';
import { centerFormSchema } from '@larkshift/domain/company/centerForm';
import { removeCenterContract, saveCenterContract } from '@larkshift/domain/company/contracts';
import { formatLatLng } from '@larkshift/domain/company/coordinatesText';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

import { CurrentLocationButton } from './CurrentLocationButton';
import { RadiusDrawing } from './RadiusDrawing';

const DEFAULT_RADIUS_M = 200;
const SUGGESTED_RADII_M = [50, 100, 200, 500, 1000, 2000];
const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function CenterForm({ center }: { center?: Center }): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(() => center?.id ?? randomUUID());
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const save = useCallableMutation(saveCenterContract);
  const removal = useCallableMutation(removeCenterContract);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(centerFormSchema, {
    name: center?.name ?? '',
    coordinates: center ? formatLatLng(center) : '',
    radiusM: String(center?.radiusM ?? DEFAULT_RADIUS_M),
  });
  const radiusText = useWatch({ control, name: 'radiusM' });
  const radiusM = centerFormSchema.shape.radiusM.safeParse(radiusText).data;

  return (
    <FormScreen
      title={t(center ? 'company.centers.edit' : 'company.centers.add')}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit(({ coordinates, ...fields }) =>
        save.mutate({ id, ...fields, ...coordinates }),
      )}
      isDirty={formState.isDirty}
      mutation={removal.isSuccess ? removal : save}
      isConfirmedInSheet={removal.isSuccess}
      successMessage={
        removal.isSuccess
          ? t(`company.centers.outcomes.${removal.data.outcome}`, { name: center?.name })
          : t('company.centers.saved')
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('company.centers.name')}
        placeholder={t('company.centers.namePlaceholder')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="coordinates"
        label={t('company.centers.coordinates')}
        hint={t('company.centers.coordinatesHint')}
        icon="location-outline"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={100}
      />
      <CurrentLocationButton
        onLocate={(fix) => setValue('coordinates', formatLatLng(fix), USER_EDIT)}
      />
      <FormTextField
        control={control}
        name="radiusM"
        label={t('company.centers.radius')}
        hint={t('company.centers.radiusHint')}
        inputMode="numeric"
      />
      <ChipGroup
        options={SUGGESTED_RADII_M.map((value) => ({
          value: String(value),
          label: t('company.centers.meters', { value }),
        }))}
        value={radiusText}
        onChange={(text) => setValue('radiusM', text, USER_EDIT)}
      />
      {radiusM !== undefined && <RadiusDrawing radiusM={radiusM} />}
      {center && (
        <Button
          label={t('company.centers.remove')}
          variant="dangerPlain"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {center && isConfirmingRemoval && !removal.isSuccess && (
        <ConfirmSheet
          title={t('company.centers.removeTitle', { name: center.name })}
          message={t('company.centers.removeMessage')}
          confirmLabel={t('company.centers.removeConfirm')}
          isDestructive
          mutation={removal}
          onConfirm={() => removal.mutate({ centerId: center.id })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FormScreen>
  );
}
