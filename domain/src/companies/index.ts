export * from './bankDetails';
export * from './company';
export * from './team';
