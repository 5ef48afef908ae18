import type { SeedData } from './seedData';

export async function seedMessages(_seedData: SeedData): Promise<void> {}
