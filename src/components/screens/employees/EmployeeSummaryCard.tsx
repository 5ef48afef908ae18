import type { Employee } from '@larkshift/domain/employees/employee';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePasswordLink } from '@/hooks/employees/usePasswordLink';
import { useSession } from '@/hooks/session/useSession';
import { useFormatters } from '@/hooks/time/useFormatters';
import { spacing } from '@/styles/tokens';

export function EmployeeSummaryCard({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().company;
  const { formatDate } = useFormatters();
  const { sendLink, isSending } = usePasswordLink(employee.email);
  const formatDay = (at: number): string => formatDate(getLocalDate(at, timezone), 'shortWithYear');
  const job = [employee.position, employee.department].filter(Boolean).join(' · ');

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar fullName={employee.fullName} />
        <View style={styles.texts}>
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
            {employee.fullName}
          </Text>
          <Text color="muted">{job || t(`common.roles.${employee.role}`)}</Text>
        </View>
      </View>
      {employee.deactivatedAt !== null && (
        <Banner
          tone="muted"
          icon="lock-closed-outline"
          message={t('employees.person.deactivatedOn', { date: formatDay(employee.deactivatedAt) })}
        />
      )}
      {employee.active && employee.firstSignInAt === null && (
        <>
          <Banner
            tone="warning"
            icon="mail-unread-outline"
            message={t('employees.person.invitedOn', { date: formatDay(employee.invitedAt) })}
          />
          <Button
            label={t('employees.person.resendInvite')}
            variant="tinted"
            isLoading={isSending}
            onPress={sendLink}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
