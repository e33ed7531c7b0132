import { buildProductionWebApp } from '../../support/appBuilds';
import { buildServer } from '../../support/serverProcess';

export default async function setUpProduction() {
  if (process.env.SKIP_BUILD) return;
  await buildServer();
  await buildProductionWebApp();
}
