import { create } from 'axios';

/** XHR, because Expo's fetch cannot send a file from disk or report upload progress. */
export const transport = create({ adapter: 'xhr', timeout: 30_000 });
