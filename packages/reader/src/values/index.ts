export * from './amounts.ts';
export * from './currency.ts';
export * from './dates.ts';
export * from './text.ts';
