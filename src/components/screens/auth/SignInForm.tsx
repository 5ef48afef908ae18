import { credentialsSchema } from '@larkshift/domain/auth/credentials';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useSessionStore } from '@/hooks/session/useSession';
import { useSignIn } from '@/hooks/session/useSignIn';
import { spacing } from '@/styles/tokens';

import { EMAIL_INPUT_PROPS } from './emailInputProps';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const companyCode = useSessionStore((state) => state.rememberedCompanyCode);
  const endReason = useSessionStore((state) => state.endReason);
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus, getValues } = useSchemaForm(credentialsSchema, {
    companyCode,
    email: '',
    password: '',
  });
  const submitForm = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="companyCode"
        label={t('auth.companyCode')}
        icon="business-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField control={control} name="password" onSubmitEditing={submitForm} />
      <ErrorBanner
        error={signIn.isIdle && endReason ? new ViolationError(endReason) : signIn.error}
      />
      <Button
        label={t('auth.signIn')}
        onPress={submitForm}
        isLoading={signIn.isPending}
        style={styles.submitButton}
      />
      <Button
        label={t('auth.forgotPassword')}
        variant="plain"
        onPress={() =>
          router.push({ pathname: '/forgot-password', params: { email: getValues('email') } })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  submitButton: { marginTop: spacing.xs },
});
