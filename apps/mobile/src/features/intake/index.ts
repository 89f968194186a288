export { arrivalNote, sourceIcon } from './arrivalLook';
export { ToReviewLink } from './components/ToReviewLink';
export { useReviewCount } from './hooks/useReviewCount';
