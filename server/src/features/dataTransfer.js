export const dataTransferFeature = {};
