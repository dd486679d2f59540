import strings from './strings.json';

export const dataTransferFeature = { name: 'dataTransfer', strings };
