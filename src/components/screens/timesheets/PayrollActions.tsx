import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useCloseBlockers } from '@/hooks/timesheets/useCloseBlockers';
import { usePayrollPeriod } from '@/hooks/timesheets/usePayrollPeriod';
import { spacing } from '@/styles/tokens';

import { CloseMonthSheet } from './CloseMonthSheet';
import { ExportSheet } from './ExportSheet';
import { ReopenMonthSheet } from './ReopenMonthSheet';

export function PayrollActions({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'export' | 'close' | 'reopen' | null>(null);
  const status = usePayrollPeriod(month).data?.status;
  const blockers = useCloseBlockers(month);
  const hasEnded = month < getDateMonth(useToday());
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {!hasEnded && (
        <Text variant="detail" color="muted" align="center">
          {t('timesheets.close.notEnded')}
        </Text>
      )}
      <View style={styles.buttons}>
        {status !== 'closing' && (
          <Button
            label={t('timesheets.export.action')}
            icon="share-outline"
            variant={status === 'closed' ? 'filled' : 'tinted'}
            disabled={!status}
            onPress={() => setOpenSheet('export')}
            style={styles.button}
          />
        )}
        {(status === 'closed' || status === 'closing') && (
          <Button
            label={t('timesheets.reopen.action')}
            icon="lock-open-outline"
            variant="tinted"
            onPress={() => setOpenSheet('reopen')}
            style={styles.button}
          />
        )}
        {status !== 'closed' && (
          <Button
            label={t('timesheets.close.action')}
            icon="lock-closed-outline"
            disabled={!status || !hasEnded || blockers.data?.blockerCount !== 0}
            onPress={() => setOpenSheet('close')}
            style={styles.button}
          />
        )}
      </View>
      {openSheet === 'export' && (
        <ExportSheet month={month} isDraft={status !== 'closed'} onClose={closeSheet} />
      )}
      {openSheet === 'close' && (
        <CloseMonthSheet month={month} onRefused={blockers.retry} onClose={closeSheet} />
      )}
      {openSheet === 'reopen' && <ReopenMonthSheet month={month} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
