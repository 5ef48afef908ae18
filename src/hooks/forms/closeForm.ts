import { router } from 'expo-router';

export function closeForm(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
