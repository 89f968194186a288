import { v7 } from 'uuid';

/** Ids sort by when they were made, so ordering by id is ordering by age. */
export const newId = () => v7();

/** Sorting a few rows in SQL instead would make SQLite walk the whole table in id order. */
export const oldestFirst = <Row extends { id: string }>(rows: Row[]) => rows.sort((a, b) => (a.id < b.id ? -1 : 1));
