import type { SeedData } from './seedData';

export async function seedClockHistory(_seedData: SeedData): Promise<void> {}
