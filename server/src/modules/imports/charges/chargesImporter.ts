import { loadStoredBills, publishBills } from '../../bills/publishBills';
import { findApartmentIds } from '../accountLookup';
import { StalePreviewError, type Importer } from '../importer';
import { getImportMonth, listRemovedServices, toBillDrafts } from './billDrafts';
import { createChargesParser, type ChargeRow } from './chargesParser';
import { createChargesReview } from './chargesReview';

export const chargesImporter: Importer<ChargeRow> = {
  template: {
    ru: [
      ['Лицевой счёт', 'Услуга', 'Тариф', 'Объём', 'Ед. изм.', 'Начислено', 'Перерасчёт', 'Пени'],
      ['0070140057', 'Холодная вода', '52,40', '4,5', 'м3', '235,80', '', ''],
    ],
    en: [
      ['Account', 'Service', 'Tariff', 'Volume', 'Unit', 'Amount', 'Recalculation', 'Penalties'],
      ['0070140057', 'Cold water', '52.40', '4.5', 'm3', '235.80', '', ''],
    ],
  },
  createParser: createChargesParser,
  getGroupKey: (data) => data.account,
  createReview: createChargesReview,

  async publishGroups(run, groups) {
    const { tx, fileImport, now } = run;
    const month = getImportMonth(run);
    const apartmentIds = await findApartmentIds(
      run,
      groups.map(([{ data }]) => data.account),
    );
    const drafts = toBillDrafts(groups, apartmentIds);
    if (drafts.length < groups.length) throw new StalePreviewError();
    if (!fileImport.confirmations.includes('removed_services')) {
      const storedBills = await loadStoredBills(tx, [...apartmentIds.values()], month);
      if (listRemovedServices(drafts, storedBills).length > 0) throw new StalePreviewError();
    }
    return publishBills(tx, drafts, { month, importId: fileImport.id, now });
  },
};
