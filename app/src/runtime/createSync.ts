import { deliverAlerts, deliverStopNotice } from '../services/alertService';
import type { ServiceContext } from '../services/context.types';
import {
  cacheSources,
  refreshSnapshots,
  removeUnfollowedRegions,
} from '../services/feedService';
import { refreshPermission } from '../services/notificationService';
import { verifyEntitlement } from '../services/purchaseService';
import { deliverRecaps } from '../services/recapService';
import { createTopicUpdater } from '../services/topicService';
import { publishWidget } from '../services/widgetService';

type Steps = Record<string, (context: ServiceContext) => unknown>;

/** Runs `steps` concurrently. A failed step is logged and does not affect the others. */
export const runSteps = async (context: ServiceContext, steps: Steps) => {
  await Promise.all(
    Object.entries(steps).map(async ([name, step]) => {
      try {
        await step(context);
      } catch (error) {
        context.device.logError(name, error);
      }
    }),
  );
};

export const createSync = (context: ServiceContext) => {
  const updateTopics = createTopicUpdater(context);

  const pollAlerts = async () => {
    await updateTopics();
    await context.push.poll();
  };

  /** Brings everything outside the store in line with it, without the network. */
  const applyLocalState = () =>
    runSteps(context, {
      removeUnfollowedRegions,
      updateTopics,
      deliverAlerts,
      publishWidget,
    });

  const syncWithServers = async () => {
    await runSteps(context, {
      verifyEntitlement,
      refreshPermission,
      refreshSnapshots,
      pollAlerts,
    });
    await applyLocalState();
    await runSteps(context, { deliverRecaps, deliverStopNotice, cacheSources });
  };

  return { applyLocalState, syncWithServers };
};
