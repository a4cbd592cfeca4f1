export const hotline = {};
