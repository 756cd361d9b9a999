export const stimuliTypes = {};
