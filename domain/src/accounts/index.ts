export * from './signIn';
export * from './support';
export * from './user';
