export * from './schemas';
export * from './transitions';
