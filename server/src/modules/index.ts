import type { Route } from '../http/route';
import type { Job } from '../jobs/job';
import { mailSupportMessageJob } from './accounts/contactSupport';
import { accountRoutes } from './accounts/routes';
import { deliverAlertJob } from './alerts/deliverAlert';
import { fanOutAlertJob } from './alerts/fanOutAlert';
import { purgeExpiredCredentialsJob } from './auth/purgeExpiredCredentials';
import { authRoutes } from './auth/routes';
import { billRoutes } from './bills/routes';
import { chatRoutes } from './chat/routes';
import { deliverInvitationJob } from './companies/invitations';
import { companyRoutes } from './companies/routes';
import { companyPaymentRoutes } from './companyPayments/routes';
import { exportRoutes } from './exports/routes';
import { homeRoutes } from './home/routes';
import { advanceImportJob, resumeImportsJob } from './imports/advanceImport';
import { purgeImportFilesJob } from './imports/purgeImportFiles';
import { importRoutes } from './imports/routes';
import { linkRoutes } from './linking/routes';
import { meterRoutes } from './meters/routes';
import { staffMeterRoutes } from './meters/staffRoutes';
import { noticeRoutes } from './notices/routes';
import { providerRoutes } from './payments/providerRoutes';
import { reconcilePaymentsJob, syncPaymentJob } from './payments/reconcilePayments';
import { paymentRoutes } from './payments/routes';
import { registerRoutes } from './register/routes';
import { closeUnratedRequestsJob } from './requests/automaticTransitions';
import { requestRoutes } from './requests/routes';
import { purgeUnattachedPhotosJob } from './uploads/purgeUnattachedPhotos';
import { uploadRoutes } from './uploads/routes';

export const routes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...billRoutes,
  ...chatRoutes,
  ...companyRoutes,
  ...companyPaymentRoutes,
  ...exportRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...linkRoutes,
  ...meterRoutes,
  ...staffMeterRoutes,
  ...noticeRoutes,
  ...providerRoutes,
  ...paymentRoutes,
  ...registerRoutes,
  ...requestRoutes,
  ...uploadRoutes,
];

export const jobs: Job[] = [
  mailSupportMessageJob,
  deliverAlertJob,
  fanOutAlertJob,
  purgeExpiredCredentialsJob,
  deliverInvitationJob,
  advanceImportJob,
  resumeImportsJob,
  purgeImportFilesJob,
  reconcilePaymentsJob,
  syncPaymentJob,
  closeUnratedRequestsJob,
  purgeUnattachedPhotosJob,
];
