export * from './decimal';
export * from './duration';
export * from './format';
export * from './money';
export * from './month';
export * from './pagination';
export * from './schemas';
export * from './searchText';
