export const DEMO_ACCOUNTS = {
  resident: { contact: 'resident@example.com', name: 'Anna Sokolova' },
  neighbour: { contact: 'neighbour@example.com', name: 'Boris Orlov' },
  staff: { contact: 'staff@example.com', name: 'Olga Morozova' },
  plumber: { contact: 'plumber@example.com', name: 'Igor Kuznetsov' },
};

export const SAMPLE_SUPPLIER_PAYLOAD = [
  'ST00012',
  'Name=City Water Utility',
  'PersonalAcc=40702810358540034334',
  'BankName=Sample Bank',
  'BIC=041327806',
  'CorrespAcc=30101810700000000806',
  'PayeeINN=0010114906',
  'Sum=150000',
  'Purpose=Water supply',
  'PersAcc=551020',
].join('|');
