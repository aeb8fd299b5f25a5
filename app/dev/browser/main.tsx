import { lazy } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { createHttpFeed } from '../../platform/httpFeed';
import { createTopicPush } from '../../platform/topicPush';
import { App } from '../../src/App';
import { Deferred } from '../../src/components/common/Deferred';
import { createRuntime } from '../../src/runtime/createRuntime';
import { selectServices } from '../../src/runtime/selectServices';
import { DataModeBanner } from '../DataModeBanner';
import { fetchDevSession, type DevSession } from '../devSession';
import { createLocalPush } from '../localPush';
import { createPretendStore } from '../pretendStore';
import { addOfflineSwitch, createBrowserDevice } from './browserDevice';
import { createSimulation } from './simulation';

const DevPanel = lazy(async () => ({
  default: (await import('./panel/DevPanel')).DevPanel,
}));

const SESSION_RETRY_MS = 1000;

/** A phone reports these at launch; in a browser they cost a layout pass. */
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** The dev server listens only once its first import has finished. */
const waitForSession = (): Promise<DevSession> =>
  fetchDevSession(location.origin).catch(async () => {
    document.body.classList.add('waiting');
    await new Promise(resolve => window.setTimeout(resolve, SESSION_RETRY_MS));
    return waitForSession();
  });

const startPreview = (session: DevSession) => {
  const simulation = createSimulation(session);
  const device = createBrowserDevice(simulation, session.storageKey);
  const pretendStore = createPretendStore(device.storage, () => {
    const { isOffline, storeBehaviour } = simulation.getState();
    return isOffline ? 'unreachable' : storeBehaviour;
  });
  const runtime = createRuntime(
    selectServices(
      { feed: 'http', push: simulation.getState().push, billing: 'pretend' },
      {
        feed: {
          http: () =>
            addOfflineSwitch(createHttpFeed(location.origin), simulation),
        },
        push: { topics: createTopicPush, local: createLocalPush },
        billing: { pretend: () => pretendStore },
      },
      device,
    ),
  );
  runtime.i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  const applyFontScale = () =>
    document.body.style.setProperty(
      '--font-scale',
      String(simulation.getState().fontScale),
    );
  applyFontScale();
  simulation.subscribe(applyFontScale);

  createRoot(document.getElementById('phone')!).render(
    <>
      <DataModeBanner mode={session.mode} />
      <App runtime={runtime} initialMetrics={WINDOW_METRICS} />
      <Deferred>
        {createPortal(
          <DevPanel
            mode={session.mode}
            simulation={simulation}
            pretendStore={pretendStore}
            onSync={runtime.sync}
          />,
          document.getElementById('panel')!,
        )}
      </Deferred>
    </>,
  );
};

void waitForSession().then(startPreview);
