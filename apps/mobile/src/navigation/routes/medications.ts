export const medicationRoutes = {};
