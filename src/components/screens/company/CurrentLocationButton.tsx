import type { Coordinates } from '@larkshift/domain/company/center';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { useDependencies } from '@/hooks/useDependencies';
import type { LocationResult } from '@/ports/location';

const MAX_GOOD_ACCURACY_M = 50;

interface CurrentLocationButtonProps {
  onLocate: (coordinates: Coordinates) => void;
}

export function CurrentLocationButton({ onLocate }: CurrentLocationButtonProps): ReactNode {
  const { t } = useTranslation();
  const { location, openSettings } = useDependencies();
  const [result, setResult] = useState<LocationResult | { status: 'reading' } | null>(null);

  const readLocation = async (): Promise<void> => {
    setResult({ status: 'reading' });
    const newResult = await location.readLocation();
    setResult(newResult);
    if (newResult.status === 'fixed') onLocate(newResult.fix);
  };

  return (
    <>
      <Button
        label={t('company.centers.useMyLocation')}
        icon="locate-outline"
        variant="tinted"
        isLoading={result?.status === 'reading'}
        onPress={() => void readLocation()}
      />
      {result?.status === 'fixed' && result.fix.accuracyM !== null && (
        <Banner
          tone={result.fix.accuracyM > MAX_GOOD_ACCURACY_M ? 'warning' : 'success'}
          icon="location-outline"
          message={t('company.centers.accuracy', { accuracyM: Math.ceil(result.fix.accuracyM) })}
        />
      )}
      {result && result.status !== 'fixed' && result.status !== 'reading' && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t(`company.centers.locationFailures.${result.status}`)}
        >
          {result.status !== 'timeout' && (
            <TextButton
              label={t('company.centers.openSettings')}
              variant="bodyStrong"
              onPress={() => void openSettings()}
            />
          )}
        </Banner>
      )}
    </>
  );
}
