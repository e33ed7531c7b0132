import { authMessages } from './auth';
import { billMessages } from './bills';
import { chatMessages } from './chat';
import { commonMessages } from './common';
import { errorMessages } from './errors';
import { homeMessages } from './home';
import { importFaultMessages } from './importFaults';
import { importMessages } from './imports';
import { linkingMessages } from './linking';
import { meterMessages } from './meters';
import { noticeMessages } from './notices';
import { officeMessages } from './office';
import { paymentMessages } from './payment';
import { photoMessages } from './photos';
import { profileMessages } from './profile';
import { qrMessages } from './qr';
import { registerMessages } from './register';
import { requestMessages } from './requests';
import { teamMessages } from './team';
import { validationMessages } from './validation';

export const MESSAGES_BY_TOPIC = {
  auth: authMessages,
  bills: billMessages,
  chat: chatMessages,
  common: commonMessages,
  errors: errorMessages,
  home: homeMessages,
  importFaults: importFaultMessages,
  imports: importMessages,
  linking: linkingMessages,
  meters: meterMessages,
  notices: noticeMessages,
  office: officeMessages,
  payment: paymentMessages,
  photos: photoMessages,
  profile: profileMessages,
  qr: qrMessages,
  register: registerMessages,
  requests: requestMessages,
  team: teamMessages,
  validation: validationMessages,
};
