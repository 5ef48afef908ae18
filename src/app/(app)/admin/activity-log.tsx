import { type AuditArea, AUDIT_AREAS } from '@larkshift/domain/audit/auditAreas';
import type { AuditEntry } from '@larkshift/domain/audit/auditEntry';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditEntrySheet } from '@/components/screens/audit/AuditEntrySheet';
import { AuditLogList } from '@/components/screens/audit/AuditLogList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Screen } from '@/components/ui/Screen';

export default function ActivityLogScreen(): ReactNode {
  const { t } = useTranslation();
  const [area, setArea] = useState<AuditArea | null>(null);
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);
  const areaOptions = [
    { value: null, label: t('common.all') },
    ...AUDIT_AREAS.map((value) => ({ value, label: t(`audit.areas.${value}`) })),
  ];

  return (
    <Screen title={t('audit.title')}>
      <AuditLogList
        area={area}
        header={<ChipGroup options={areaOptions} value={area} onChange={setArea} />}
        onPressEntry={setOpenEntry}
      />
      {openEntry && <AuditEntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}
