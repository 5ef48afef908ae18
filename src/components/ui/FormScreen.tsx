import { Stack } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showSuccess } from '@/hooks/feedback/outcomeFeedback';
import { closeForm } from '@/hooks/forms/closeForm';
import { useSheetCloseDelay } from '@/hooks/useSheetCloseDelay';
import { spacing } from '@/styles/tokens';

import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { CancelFormButton } from './CancelFormButton';
import { DiscardGuard } from './DiscardGuard';
import { PinnedFooter } from './PinnedFooter';
import { contentStyles } from './ScrollContent';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitDisabled?: boolean;
  /** When true, leaving the form asks for confirmation. */
  isDirty: boolean;
  /** The form closes when this succeeds, and shows its error when it fails. */
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  successMessage: string;
  /** A sheet started `mutation`, and may still be closing when it succeeds. */
  isConfirmedInSheet?: boolean;
  /** Shown above the submit button, such as progress. */
  footer?: ReactNode;
  /** The children are a GroupedList, which scrolls by itself. */
  isList?: boolean;
  children: ReactNode;
}

/** The frame of every route under (modals). */
export function FormScreen({
  title,
  submitLabel,
  onSubmit,
  isSubmitDisabled,
  isDirty,
  mutation,
  successMessage,
  isConfirmedInSheet = false,
  footer,
  isList = false,
  children,
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const runAfterSheetCloses = useSheetCloseDelay();

  const handleSuccess = useEffectEvent(() => {
    const finishForm = (): void => {
      showSuccess(successMessage);
      closeForm();
    };
    if (isConfirmedInSheet) runAfterSheetCloses(finishForm);
    else finishForm();
  });
  useEffect(() => {
    if (mutation.isSuccess) handleSuccess();
  }, [mutation.isSuccess]);

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <Stack.Screen options={{ title, headerLeft: () => <CancelFormButton /> }} />
      {isList ? (
        <View style={[styles.screen, styles.content]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyles.stack, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <PinnedFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
          <ErrorBanner error={mutation.error} />
          <Button
            label={submitLabel}
            onPress={onSubmit}
            isLoading={mutation.isPending || mutation.isSuccess}
            disabled={isSubmitDisabled}
          />
        </PinnedFooter>
      </KeyboardStickyView>
      <DiscardGuard hasUnsavedChanges={isDirty && !mutation.isSuccess} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { paddingTop: spacing.xs } });
