import type { Employee } from '@larkshift/domain/employees/employee';
import {
  calculateLeaveBalance,
  type LeaveBalanceSummary,
} from '@larkshift/domain/requests/calculateLeaveBalance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useLeaveBalances } from '@/hooks/requests/useLeaveBalances';
import { useFormatters } from '@/hooks/time/useFormatters';
import { spacing } from '@/styles/tokens';

import { formatSignedDays } from './formatSignedDays';
import { LeaveYearButton } from './LeaveYearButton';

interface LeaveBalanceCardProps {
  employee: Employee;
  year: number;
  onChangeYear: (year: number) => void;
}

function BalanceFigures({ balance }: { balance: LeaveBalanceSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { availableDays, takenDays, pendingDays, totalDays } = balance;
  return (
    <>
      <View style={styles.figures}>
        <Figure
          value={formatNumber(availableDays)}
          caption={t('requests.balance.available')}
          color={availableDays < 0 ? 'danger' : 'primary'}
        />
        <Figure
          value={formatNumber(takenDays)}
          caption={t('requests.balance.taken')}
          color="success"
        />
        <Figure
          value={formatNumber(pendingDays)}
          caption={t('requests.balance.pending')}
          color="warning"
        />
      </View>
      <ProgressBar
        total={totalDays}
        segments={[
          { value: availableDays, color: 'primary' },
          { value: takenDays, color: 'successFill' },
          { value: pendingDays, color: 'warningFill' },
        ]}
      />
    </>
  );
}

function BalanceTotal({ balance }: { balance: LeaveBalanceSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { totalDays, allowanceDays } = balance;
  const total = t('requests.balance.total', { count: totalDays });
  return (
    <Text variant="detail" color="muted" style={styles.total}>
      {totalDays === allowanceDays
        ? total
        : t('requests.balance.adjustedTotal', {
            total,
            allowance: formatNumber(allowanceDays),
            adjustment: formatSignedDays(totalDays - allowanceDays, formatNumber),
          })}
    </Text>
  );
}

export function LeaveBalanceCard({
  employee,
  year,
  onChangeYear,
}: LeaveBalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const { data: balances, status, retry } = useLeaveBalances(employee);
  if (!balances) {
    return (
      <Card>
        {status === 'loading' && <SkeletonBlock height={102} />}
        {status === 'offline' && <Text color="muted">{t('requests.balance.offline')}</Text>}
        {status === 'error' && (
          <View style={styles.footer}>
            <Text color="muted" style={styles.total}>
              {t('requests.balance.failed')}
            </Text>
            <TextButton variant="bodyStrong" label={t('common.retry')} onPress={retry} />
          </View>
        )}
      </Card>
    );
  }

  const balance = calculateLeaveBalance({ employee, balances, year });
  return (
    <Card>
      <BalanceFigures balance={balance} />
      <View style={styles.footer}>
        <BalanceTotal balance={balance} />
        <LeaveYearButton year={year} balances={balances} onChange={onChangeYear} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // The 44 pt target overlaps the card's gap and padding, so the line keeps the height of its text.
  footer: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md },
  total: { flex: 1, paddingVertical: spacing.md },
});
