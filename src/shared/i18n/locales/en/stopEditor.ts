export const stopEditor = {};
