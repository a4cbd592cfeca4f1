import type { Routes } from '../http/routes';

export const recordRoutes: Routes = async () => {};
