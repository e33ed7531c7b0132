import {
  companySettingsSchema,
  idSchema,
  IMPORT_CONFIRMATIONS,
  IMPORT_KINDS,
  TEXT_ENCODINGS,
  type ImportKind,
  type TextEncoding,
} from '@podyezd/domain';
import { Argument, Option, program } from 'commander';
import { checkCharges, printProblem } from './cli/checkCharges';
import { importFile, type ImportFileOptions } from './cli/importFile';
import { printJson, rethrowForOperator, withDatabase } from './cli/runCommand';
import { runTransaction } from './db/database';
import { runEntryPoint } from './lifecycle';
import { loadCompany } from './modules/companies/companySettings';
import { appointAdministrator, createCompany } from './modules/companies/createCompany';
import { companies } from './modules/companies/tables';
import { loadEnvFile, parseEnvironment, storageEnvironmentSchema } from './settings';

const companyFields = companySettingsSchema.shape;
const encodingOption = new Option('--encoding <name>', 'encoding of a text file')
  .choices(TEXT_ENCODINGS)
  .default('utf-8');
const companyOption = new Option('--company <id>', 'company id')
  .argParser((id) => idSchema.parse(id))
  .makeOptionMandatory();

program.name('npm run admin --');

program
  .command('create-company')
  .description('create a company and its first administrator')
  .requiredOption('--name <name>', 'company name', (name) => companyFields.name.parse(name))
  .requiredOption('--support-email <address>', 'recipient of support messages', (email) =>
    companyFields.supportEmail.parse(email),
  )
  .requiredOption('--admin <contact>', "the administrator's e-mail or phone")
  .option('--time-zone <name>', 'IANA time zone', 'Europe/Moscow')
  .action(
    async ({
      admin,
      ...values
    }: Record<'admin' | 'name' | 'supportEmail' | 'timeZone', string>) => {
      const { id, name } = await withDatabase((context) => createCompany(context, values, admin));
      printJson({ id, name });
    },
  );

program
  .command('add-admin')
  .description('make a person an administrator of a company')
  .argument('<contact>', 'e-mail or phone')
  .addOption(companyOption)
  .action((contact: string, options: { company: string }) =>
    withDatabase(async ({ db, clock }) => {
      const company = await loadCompany(db, options.company);
      await runTransaction(db, (tx) => appointAdministrator(tx, company.id, contact, clock.now()));
    }),
  );

program
  .command('list-companies')
  .description('print the id and name of every company')
  .action(async () => {
    printJson(
      await withDatabase(({ db }) =>
        db.select({ id: companies.id, name: companies.name }).from(companies),
      ),
    );
  });

program
  .command('check-charges')
  .description('check a charges file without a database')
  .argument('<file>')
  .addOption(encodingOption)
  .action(async (path: string, options: { encoding: TextEncoding }) => {
    const result = await checkCharges(path, options.encoding, printProblem);
    printJson(result);
    if (result.problems.length > 0) process.exitCode = 1;
  });

program
  .command('import')
  .description('check and publish a file')
  .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
  .argument('<file>')
  .addOption(companyOption)
  .addOption(encodingOption)
  .option('--month <YYYY-MM>', 'month of a charges file')
  .addOption(
    new Option('--confirm <names...>', 'confirmations to give')
      .choices(IMPORT_CONFIRMATIONS)
      .default([]),
  )
  .option('--dry-run', 'print the preview without publishing')
  .action(async (kind: ImportKind, path: string, options: Omit<ImportFileOptions, 'kind'>) => {
    const uploadsDirectory = parseEnvironment(storageEnvironmentSchema).UPLOADS_DIR;
    const result = await withDatabase((context) =>
      importFile({ ...context, uploadsDirectory }, path, { ...options, kind }),
    );
    printJson(result);
    const hasSucceeded = options.dryRun
      ? result.preview?.errorCount === 0
      : result.status === 'published';
    if (!hasSucceeded) process.exitCode = 1;
  });

loadEnvFile();
await runEntryPoint(() => program.parseAsync().catch(rethrowForOperator));
