import { buildNativeBundles } from '../support/appBuilds';

export default async function setUpNativeBundles() {
  if (!process.env.SKIP_BUILD) await buildNativeBundles();
}
