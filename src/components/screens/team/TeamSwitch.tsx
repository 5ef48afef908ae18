import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';

interface TeamSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function TeamSwitch(props: TeamSwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="title" color="onHeader" aria-hidden maxFontSizeMultiplier={1.3}>
        {t('team.title')}
      </Text>
      <Switch label={t('team.title')} {...props} />
    </>
  );
}
