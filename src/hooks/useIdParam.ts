import { idSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';

/** The route's [id] segment, or null when it is not a valid record id. */
export function useIdParam(): string | null {
  return idSchema.safeParse(useLocalSearchParams().id).data ?? null;
}
