import { publishBills } from '../../bills/publishBills';
import { findApartmentIds } from '../accountLookup';
import { StalePreviewError, type Importer, type RowCodec } from '../importer';
import { getImportMonth, listRemovedServices, toBillDrafts } from './billDrafts';
import { createChargesParser, type ChargeRow } from './chargesParser';
import { createChargesReview } from './chargesReview';

type EncodedChargeRow = [
  account: string,
  penalties: number | null,
  service: string,
  tariff: number | null,
  volume: string | null,
  unit: string | null,
  amount: number,
];

const codec: RowCodec<ChargeRow, EncodedChargeRow> = {
  encodeRow({ account, penalties, line: { service, tariff, volume, unit, amount } }) {
    return [account, penalties, service, tariff, volume, unit, amount];
  },
  decodeRow([account, penalties, service, tariff, volume, unit, amount]) {
    return { account, penalties, line: { service, tariff, volume, unit, amount } };
  },
};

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
  codec,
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
    return publishBills(tx, drafts, {
      month,
      importId: fileImport.id,
      now,
      checkRevisions(storedBills) {
        const isRemovalConfirmed = fileImport.confirmations.includes('removed_services');
        if (!isRemovalConfirmed && listRemovedServices(drafts, storedBills).length > 0)
          throw new StalePreviewError();
      },
    });
  },
};
