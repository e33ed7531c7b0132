import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { getApiUrl } from '@/shared/platform/apiUrl';

registerRootComponent(createApp({ apiUrl: getApiUrl() }));
