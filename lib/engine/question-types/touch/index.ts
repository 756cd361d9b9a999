export const touchTypes = {};
