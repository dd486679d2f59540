export const captureFeature = { name: 'capture' };
