import type { Routes } from '../http/routes';

export const weatherRoutes: Routes = async () => {};
