export const forecastFeature = { name: 'forecast' };
