export { admitDraft, type Incoming } from './admit-draft.ts';
export { fetchMail } from './mail/fetch-mail.ts';
export { readNextArrival } from './read-arrivals.ts';
export { intakeRoutes } from './routes.ts';
export { countToReview } from './queries.ts';
