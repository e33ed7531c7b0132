import type { ImportKind } from '@podyezd/domain';
import { chargesImporter } from './charges/chargesImporter';
import type { Importer } from './importer';
import { paymentsImporter } from './payments/paymentsImporter';
import { apartmentsImporter } from './register/apartmentsImporter';
import { metersImporter } from './register/metersImporter';

export const IMPORTERS: Record<ImportKind, Importer<unknown>> = {
  charges: chargesImporter,
  apartments: apartmentsImporter,
  meters: metersImporter,
  payments: paymentsImporter,
};
