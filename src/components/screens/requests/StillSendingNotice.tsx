import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';

export function StillSendingNotice({ isVisible }: { isVisible: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!isVisible) return null;
  return (
    <View aria-live="polite">
      <Banner tone="warning" icon="hourglass-outline" message={t('requests.form.stillSending')} />
    </View>
  );
}
