export { announcePause, pauseSending } from './pause.ts';
export { restoreReviewRoutes } from './routes.ts';
