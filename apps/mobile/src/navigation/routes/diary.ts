export const diaryRoutes = {};
