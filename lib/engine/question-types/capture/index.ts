export const captureTypes = {};
