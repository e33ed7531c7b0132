export * from './parseSupplierQr';
