export * from './companyPayment';
export * from './limits';
export * from './payment';
