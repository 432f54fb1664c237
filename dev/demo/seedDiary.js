export async function seedDiary() {}
