import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { DemoPanel } from './DemoPanel';
import { getDevApiUrl } from './devApiUrl';
import { localPushGateway } from './localPushGateway';

registerRootComponent(
  createApp({ apiUrl: getDevApiUrl(), pushGateway: localPushGateway, SignInFooter: DemoPanel }),
);
