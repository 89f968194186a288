export * from './metrics';
export * from './palette';
export * from './paper';
export * from './type';
