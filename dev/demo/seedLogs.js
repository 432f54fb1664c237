export async function seedLogs() {}
