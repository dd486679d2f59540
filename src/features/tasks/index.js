import strings from './strings.json';

export const tasksFeature = { name: 'tasks', strings };
