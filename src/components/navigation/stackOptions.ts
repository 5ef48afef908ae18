import type { NativeStackNavigationOptions } from 'expo-router';

/** Colors come from the navigation theme. Each screen sets its own title. */
export const STACK_OPTIONS = {
  title: '',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
} satisfies NativeStackNavigationOptions;
