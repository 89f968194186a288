export { admitDraft, type Incoming } from './admit-draft.ts';
export { readNextArrival } from './read-arrivals.ts';
export { intakeRoutes } from './routes.ts';
