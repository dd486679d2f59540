export const tasksFeature = { name: 'tasks' };
