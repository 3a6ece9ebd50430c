import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app-root';
import { getConfiguredApiUrl } from '@/services/api-url';
import { createDeviceServices } from '@/services/services';

const services = createDeviceServices(getConfiguredApiUrl());

registerRootComponent(() => createElement(App, { services }));
