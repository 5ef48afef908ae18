import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandedPage } from '@/components/screens/auth/BrandedPage';
import { SignInForm } from '@/components/screens/auth/SignInForm';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandedPage subtitle={t('auth.tagline')} footnote={t('auth.credentialsHint')}>
      <SignInForm />
    </BrandedPage>
  );
}
