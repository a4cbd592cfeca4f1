export const educationRoutes = {};
