export async function seedGrowth() {}
