export async function seedSupport(_demo) {}
