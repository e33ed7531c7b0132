import {
  buildDemoWebApp,
  buildNativeBundles,
  buildProductionWebApp,
} from '../../support/appBuilds';
import { buildServer } from '../../support/serverProcess';
import { createDemoTemplate } from './demoServer';

export default async function setUpBrowserTests() {
  if (!process.env.SKIP_BUILD) {
    await buildServer();
    // The exports share nativewind's generated files, so they must not run concurrently.
    await buildDemoWebApp();
    await buildNativeBundles();
    await buildProductionWebApp();
  }
  const template = await createDemoTemplate();
  return template.remove;
}
