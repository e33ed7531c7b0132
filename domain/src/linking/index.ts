export * from './apartment';
export * from './link';
