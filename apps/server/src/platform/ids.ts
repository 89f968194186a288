import { v7 } from 'uuid';

/** Ids sort by when they were made, so ordering by id is ordering by age. */
export const newId = () => v7();
