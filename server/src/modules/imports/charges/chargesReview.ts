import {
  addMonths,
  MAX_LINES_PER_BILL,
  sumAmounts,
  type ChargesPreview,
  type ImportProblem,
  type Month,
} from '@podyezd/domain';
import { sql, type SQL } from 'drizzle-orm';
import { requireRow } from '../../../db/errors';
import { createProblem } from '../../../spreadsheets/problems';
import { loadStoredBills, serializeLine } from '../../bills/publishBills';
import { chargePeriods } from '../../bills/tables';
import { apartments } from '../../register/tables';
import { lookUpAccounts, type AccountLookup } from '../accountLookup';
import { createEmptyTotals, type ImportReview, type ImportRun, type RowGroup } from '../importer';
import { importProblems, stagedRows } from '../tables';
import { getImportMonth, listRemovedServices, toBillDrafts } from './billDrafts';
import type { ChargeRow } from './chargesParser';

const PREVIEW_SERVICE_COUNT = 4;
const PREVIEW_ACCOUNT_COUNT = 5;
const MAX_LISTED_REMOVED_SERVICES = 50;

function checkGroup(group: RowGroup<ChargeRow>, lookup: AccountLookup): ImportProblem[] {
  const { account } = group[0].data;
  if (!lookup.apartmentIds.has(account)) {
    return group.map(({ row }) => lookup.createUnknownAccountProblem(row, account));
  }
  if (group.length > MAX_LINES_PER_BILL) {
    return [
      createProblem(group[0].row, 'too_many_lines', { account, hint: String(MAX_LINES_PER_BILL) }),
    ];
  }
  return group.flatMap(({ row, data: { line } }) => {
    const first = group.find(
      ({ data }) =>
        data.line.amount === line.amount && serializeLine(data.line) === serializeLine(line),
    );
    return first?.row === row
      ? []
      : createProblem(row, 'row_repeated', {
          account,
          value: line.service,
          hint: String(first?.row),
        });
  });
}

async function loadBillingHistory(
  run: ImportRun,
  apartmentIds: string[],
): Promise<{ newestMonth: Month | null; previousAmount: number | null }> {
  const { rows } = await run.tx.execute<{
    newestMonth: Month | null;
    previousAmount: number | null;
  }>(sql`
    select
      max((select max(period) from ${chargePeriods} where apartment_id = listed.id)) as "newestMonth",
      sum((select charged + penalties from ${chargePeriods}
           where apartment_id = listed.id and period = ${addMonths(getImportMonth(run), -1)}))::float as "previousAmount"
    from unnest(${sql.param(apartmentIds)}::uuid[]) as listed(id)`);
  return requireRow(rows);
}

/** Warns of accounts that were billed in the preceding month and would have no bill in this one. */
async function reportAbsentAccounts(run: ImportRun): Promise<void> {
  const month = getImportMonth(run);
  const importId = run.fileImport.id;
  const selectBilledAccounts = (period: Month): SQL => sql`
    select account_number from ${apartments}
    where company_id = ${run.company.id}
      and exists (select from ${chargePeriods} where apartment_id = ${apartments.id} and period = ${period})`;
  await run.tx.execute(sql`
    insert into ${importProblems} (import_id, is_warning, row, field, fault, account)
    select ${importId}::uuid, true, 0, 'account', 'absent_from_file', account_number from (
      ${selectBilledAccounts(addMonths(month, -1))}
      except select group_key from ${stagedRows} where import_id = ${importId}
      except ${selectBilledAccounts(month)}
    ) as absent order by account_number`);
}

function getAccountTotal(group: RowGroup<ChargeRow>): ChargesPreview['largestAccounts'][number] {
  const amount = group.reduce((sum, { data }) => sum + data.line.amount + (data.penalties ?? 0), 0);
  return { account: group[0].data.account, lineCount: group.length, amount };
}

function addToTally(tally: Map<string, number>, key: string, amount: number): void {
  tally.set(key, (tally.get(key) ?? 0) + amount);
}

function listLargestEntries(tally: Map<string, number>, count: number): [string, number][] {
  return [...tally].sort(([, left], [, right]) => right - left).slice(0, count);
}

export function createChargesReview(run: ImportRun): ImportReview<ChargeRow> {
  const month = getImportMonth(run);
  const totals = { ...createEmptyTotals(), amount: 0 };
  const amountByService = new Map<string, number>();
  const accountCountByRemovedService = new Map<string, number>();
  let previousAmount: number | null = null;
  let newestMonth = '';
  let largestAccounts: ChargesPreview['largestAccounts'] = [];

  return {
    async reviewGroups(groups) {
      const lookup = await lookUpAccounts(
        run,
        groups.map(([{ data }]) => data.account),
      );
      const apartmentIds = [...lookup.apartmentIds.values()];
      const storedBills = await loadStoredBills(run.tx, apartmentIds, month);
      const history = await loadBillingHistory(run, apartmentIds);

      if (history.previousAmount !== null)
        previousAmount = (previousAmount ?? 0) + history.previousAmount;
      if (history.newestMonth && history.newestMonth > newestMonth)
        newestMonth = history.newestMonth;
      totals.accountCount += groups.length;
      totals.existingRecordCount += storedBills.size;
      totals.newRecordCount += apartmentIds.length - storedBills.size;
      const accountTotals = groups.map(getAccountTotal);
      totals.amount += sumAmounts(accountTotals);
      largestAccounts = [...largestAccounts, ...accountTotals]
        .sort((left, right) => right.amount - left.amount)
        .slice(0, PREVIEW_ACCOUNT_COUNT);
      for (const { data } of groups.flat()) {
        addToTally(amountByService, data.line.service, data.line.amount);
      }
      for (const service of listRemovedServices(
        toBillDrafts(groups, lookup.apartmentIds),
        storedBills,
      )) {
        addToTally(accountCountByRemovedService, service, 1);
      }
      return groups.flatMap((group) => checkGroup(group, lookup));
    },

    async getTotals() {
      if (totals.accountCount > 0) await reportAbsentAccounts(run);
      const expectedMonth = newestMonth ? addMonths(newestMonth, 1) : null;
      if (expectedMonth && expectedMonth !== month)
        totals.requiredConfirmations.push('unexpected_month');
      if (accountCountByRemovedService.size > 0)
        totals.requiredConfirmations.push('removed_services');
      const largestServices = listLargestEntries(amountByService, PREVIEW_SERVICE_COUNT).map(
        ([service, amount]) => ({ service, amount }),
      );
      const removedServices = listLargestEntries(
        accountCountByRemovedService,
        MAX_LISTED_REMOVED_SERVICES,
      ).map(([service, accountCount]) => ({ service, accountCount }));
      return {
        ...totals,
        charges: {
          previousAmount,
          expectedMonth,
          largestServices,
          largestAccounts,
          removedServices,
        },
      };
    },
  };
}
