import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStyles } from '@/styles/theme';
import { CARD_SHADOW, MAX_FONT_SCALE, radius, spacing } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
      <Text variant="detailStrong" color="muted" role="heading" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detailStrong" color="muted" tabular>
          {detail}
        </Text>
      )}
      {action && (
        <View style={[styles.action, !isLargeText && styles.inlineAction]}>
          <TextButton variant="detailStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} {...action} />
        </View>
      )}
    </View>
  );
}

export function RowDivider(): ReactNode {
  return <Divider style={useStyles().divider} />;
}

interface SectionProps extends Partial<SectionHeaderProps> {
  footer?: string;
  /** Each direct child is one row. */
  children: ReactNode;
}

export function Section({ title, detail, action, footer, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} detail={detail} action={action} />}
      <View style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="detail" color="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  wrappingHeader: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginHorizontal: -spacing.xs },
  // The 44 pt target overlaps the header's padding, so an action does not change its height.
  inlineAction: { marginVertical: -13 },
  rows: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
  footer: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
}));
