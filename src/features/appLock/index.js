import strings from './strings.json';

export const appLockFeature = { name: 'appLock', strings };
