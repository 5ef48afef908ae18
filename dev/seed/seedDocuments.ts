import type { SeedData } from './seedData';

export async function seedDocuments(_seedData: SeedData): Promise<void> {}
