export async function seedWorkflows(_demo) {}
