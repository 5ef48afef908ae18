import type { SeedData } from './seedData';

export async function seedRequests(_seedData: SeedData): Promise<void> {}
