export * from './billChange';
export * from './cost';
export * from './ledger';
export * from './schemas';
export * from './serviceKind';
