import {
  getEmployeeImportTemplateContract,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_SIZE_MB,
} from '@larkshift/domain/employeeImport/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showError } from '@/hooks/feedback/outcomeFeedback';
import { useSpreadsheetShare } from '@/hooks/files/useSpreadsheetShare';
import { useFormatters } from '@/hooks/time/useFormatters';

export function ImportIntro(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const templateShare = useSpreadsheetShare(getEmployeeImportTemplateContract);
  const limits = { maxRowCount: MAX_IMPORT_ROW_COUNT, maxSizeMb: MAX_IMPORT_SIZE_MB };
  return (
    <>
      <Card>
        <Text variant="heading" role="heading">
          {t('employeeImport.intro.title')}
        </Text>
        <Text color="muted">{t('employeeImport.intro.message')}</Text>
        <Button
          label={t('employeeImport.intro.template')}
          icon="download-outline"
          variant="tinted"
          isLoading={templateShare.isPending}
          onPress={() => templateShare.mutate({ language }, { onError: showError })}
        />
      </Card>
      <Section footer={t('employeeImport.intro.limits', limits)}>
        <ListRow
          leading={<IconTile icon="checkmark-circle-outline" tone="primary" />}
          title={t('employeeImport.intro.required')}
          subtitle={t('employeeImport.intro.requiredColumns')}
        />
        <ListRow
          leading={<IconTile icon="add-circle-outline" tone="muted" />}
          title={t('employeeImport.intro.optional')}
          subtitle={t('employeeImport.intro.optionalColumns')}
        />
      </Section>
    </>
  );
}
