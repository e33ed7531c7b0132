export * from './alert';
export * from './alertText';
