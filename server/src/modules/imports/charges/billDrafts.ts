import { normalizeSearchText, type ChargeLineInput, type Month } from '@podyezd/domain';
import type { BillDraft } from '../../bills/publishBills';
import type { ImportRun, RowGroup } from '../importer';
import type { ChargeRow } from './chargesParser';

export function getImportMonth({ fileImport }: ImportRun): Month {
  if (!fileImport.month) throw new Error(`Charges import ${fileImport.id} has no month`);
  return fileImport.month;
}

/** Skips groups whose account is not in `apartmentIds`. */
export function toBillDrafts(
  groups: RowGroup<ChargeRow>[],
  apartmentIds: Map<string, string>,
): BillDraft[] {
  return groups.flatMap((group) => {
    const { account, penalties } = group[0].data;
    const apartmentId = apartmentIds.get(account);
    if (!apartmentId) return [];
    return {
      apartmentId,
      lines: group.map(({ data }) => data.line),
      penalties:
        penalties === null ? null : group.reduce((sum, { data }) => sum + (data.penalties ?? 0), 0),
    };
  });
}

/** Lists a service once for each stored bill that would lose it. */
export function listRemovedServices(
  drafts: BillDraft[],
  storedBills: Map<string, { lines: ChargeLineInput[] }>,
): string[] {
  return drafts.flatMap((draft) => {
    const storedBill = storedBills.get(draft.apartmentId);
    if (!storedBill) return [];
    const keptServices = new Set(draft.lines.map((line) => normalizeSearchText(line.service)));
    const storedServices = new Set(storedBill.lines.map((line) => line.service));
    return [...storedServices].filter((service) => !keptServices.has(normalizeSearchText(service)));
  });
}
