import { createElement } from 'react';
import * as iap from 'react-native-iap';
import { productIds } from './app.json';
import { createHttpFeed } from './platform/httpFeed';
import { createPhoneDevice } from './platform/phoneDevice';
import { registerApp } from './platform/registerApp';
import { createStoreBilling } from './platform/storeBilling';
import { createTopicPush } from './platform/topicPush';
import { App } from './src/App';
import { createRuntime } from './src/runtime/createRuntime';
import { selectServices } from './src/runtime/selectServices';

const device = createPhoneDevice();
const runtime = createRuntime(
  selectServices(
    { feed: 'http', push: 'topics', billing: 'store' },
    {
      // babel.config.js validates and inlines FEED_URL.
      feed: { http: () => createHttpFeed(process.env.FEED_URL) },
      push: { topics: createTopicPush },
      billing: { store: () => createStoreBilling({ iap, productIds, device }) },
    },
    device,
  ),
);

registerApp({
  root: createElement(App, { runtime }),
  sync: runtime.sync,
  logError: device.logError,
});
