export * from './consumption';
export * from './meter';
export * from './meterStatus';
export * from './reading';
export * from './readingRules';
export * from './readingWindow';
