import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { IconButton } from './IconButton';
import { PinnedFooter } from './PinnedFooter';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Uses the screen background, for content made of Sections and text fields. */
  isGrouped?: boolean;
  /** Keeps the height constant while a search changes the content. */
  isTall?: boolean;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** Defaults to true for a tall sheet or one without a footer. Set it if no footer button cancels. */
  hasCloseButton?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  isGrouped,
  isTall,
  footer,
  hasCloseButton = isTall || !footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = viewportHeight > 0 && contentHeight > viewportHeight + 1;
  const heading = (
    <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
      {title}
    </Text>
  );

  return (
    <SheetModal onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, isGrouped && styles.grouped, isTall && styles.tall]}
      >
        {hasCloseButton && (
          <View style={styles.header}>
            <View style={styles.title}>{heading}</View>
            <IconButton icon="close" label={t('common.close')} color="muted" onPress={onClose} />
          </View>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={[
            styles.content,
            hasCloseButton && styles.contentBelowHeader,
            !footer && { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {!hasCloseButton && heading}
          {children}
        </ScrollView>
        {footer && (
          <PinnedFooter
            style={[
              styles.footer,
              !isScrollable && styles.undivided,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {footer}
          </PinnedFooter>
        )}
      </View>
    </SheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    maxHeight: '88%',
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.switchTrack,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  grouped: { backgroundColor: colors.background },
  tall: { height: '88%' },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
  contentBelowHeader: { paddingTop: spacing.xs },
  footer: { backgroundColor: 'transparent' },
  undivided: { borderColor: 'transparent' },
}));
