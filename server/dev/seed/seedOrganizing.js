export async function seedOrganizing(_demo) {}
