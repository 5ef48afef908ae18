import type { Employee } from '@larkshift/domain/employees/employee';
import { getMonthRange } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useCorrectionLink } from '@/hooks/corrections/useCorrectionLink';
import type { MonthHistory } from '@/hooks/history/useMonthHistory';
import { useShareStatement } from '@/hooks/statement/useShareStatement';

interface HistoryActionsProps {
  employee: Employee;
  history: MonthHistory;
  today: string;
}

export function HistoryActions({ employee, history, today }: HistoryActionsProps): ReactNode {
  const { t } = useTranslation();
  const correctionLink = useCorrectionLink(employee);
  const shareStatement = useShareStatement(employee, history);
  const { endDate } = getMonthRange(history.summary.month);
  return (
    <View style={styles.actions}>
      {correctionLink && !history.timesheet && (
        <IconButton
          icon="create-outline"
          label={correctionLink.label}
          onPress={() => correctionLink.openForm(today < endDate ? today : endDate)}
        />
      )}
      <IconButton
        icon="share-outline"
        label={t('history.statement.share')}
        disabled={shareStatement.isPending}
        onPress={() => shareStatement.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
