import type { SeedData } from './seedData';

export async function seedHolidays(_seedData: SeedData): Promise<void> {}
