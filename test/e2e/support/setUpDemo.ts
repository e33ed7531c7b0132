import { buildDemoWebApp } from '../../support/appBuilds';
import { createDemoTemplate } from './demoServer';

export default async function setUpDemo() {
  if (!process.env.SKIP_BUILD) await buildDemoWebApp();
  const template = await createDemoTemplate();
  return template.remove;
}
