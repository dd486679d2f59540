export async function seedMarketing(_demo) {}
