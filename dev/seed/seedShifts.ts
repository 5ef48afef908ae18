import type { SeedData } from './seedData';

export async function seedShifts(_seedData: SeedData): Promise<void> {}
