export const vitalRoutes = {};
