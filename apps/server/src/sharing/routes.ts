import type { Routes } from '../http/routes';

export const sharingRoutes: Routes = async () => {};
