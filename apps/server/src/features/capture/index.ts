export { captureRoutes } from './routes.ts';
