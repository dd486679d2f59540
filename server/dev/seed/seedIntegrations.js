export async function seedIntegrations(_demo) {}
