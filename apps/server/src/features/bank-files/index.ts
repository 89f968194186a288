export { bankFileRoutes } from './routes.ts';
