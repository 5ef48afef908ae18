import type { SeedData } from './seedData';

export async function seedCorrections(_seedData: SeedData): Promise<void> {}
