import type { Routes } from '../http/routes';

export const adminRoutes: Routes = async () => {};
