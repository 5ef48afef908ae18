import type { SeedData } from './seedData';

export async function seedTimesheets(_seedData: SeedData): Promise<void> {}
