export const dataTransferFeature = { name: 'dataTransfer' };
