import { DESKTOP, test } from '../e2e/support/fixtures';
import {
  tourBills,
  tourMeters,
  tourNetworkStates,
  tourServices,
  tourSignUp,
} from './residentTours';
import { tourDispatch, tourJobs, tourOffice } from './teamTours';
import { createTourContext } from './tourContext';

const TOURS = [
  { name: 'sign-up', runTour: tourSignUp },
  { name: 'bills', account: 'resident', runTour: tourBills },
  { name: 'meters', account: 'resident', runTour: tourMeters },
  { name: 'services', account: 'resident', runTour: tourServices },
  { name: 'network', account: 'resident', runTour: tourNetworkStates },
  { name: 'jobs', account: 'plumber', runTour: tourJobs },
  { name: 'dispatch', account: 'staff', runTour: tourDispatch },
  { name: 'office', account: 'staff', runTour: tourOffice },
  { name: 'desktop-dispatch', account: 'staff', isDesktop: true, runTour: tourDispatch },
  { name: 'desktop-office', account: 'staff', isDesktop: true, runTour: tourOffice },
] as const;

/** Defines one test per tour. Together they call `inspectScreen` on every screen of every role. */
export function defineTourTests(title: string, language: 'ru' | 'en', inspectScreen) {
  for (const { name, account, isDesktop, runTour } of TOURS) {
    test(`${title}: ${name}`, async ({ demo, openPage, openAs }) => {
      test.slow();
      const options = { locale: language, ...(isDesktop && DESKTOP) };
      const page = await (account ? openAs(account, options) : openPage(demo.url, options));
      await runTour(
        createTourContext({
          page,
          demo,
          language,
          inspectScreen: (screenName) => inspectScreen(page, `${name}/${screenName}`, isDesktop),
        }),
      );
    });
  }
}
