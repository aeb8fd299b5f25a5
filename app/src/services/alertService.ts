import { PATHOGENS, toUtcDate } from '@tidemark/core';
import { pruneAlertHistory, type SentAlert } from '../domain/alertHistory';
import {
  advanceBaselines,
  findChanges,
  type WatchedRisk,
} from '../domain/alerts';
import { assessRisks } from '../domain/personalRisk';
import { toLocalDate } from '../domain/time';
import { selectEntitlement } from '../store/selectors';
import { recordAlerts, setStopNoticeSent } from '../store/slices/alertsSlice';
import { formatAlert } from '../text/alertText';
import type { ServiceContext } from './context.types';
import { showNotification } from './notificationService';

/** Also while the app is locked, so that a temporary lock loses no change. */
const listWatchedRisks = ({
  store,
  getCachedSnapshots,
  getNow,
}: ServiceContext): WatchedRisk[] =>
  store.getState().places.items.flatMap(place =>
    assessRisks(
      getCachedSnapshots(place.region.id) ?? [],
      place.profile,
      toUtcDate(getNow()),
    )
      .filter(risk => place.alertPrefs[risk.pathogen])
      .map(risk => ({ place, risk })),
  );

export const updateAlertBaselines = (
  context: ServiceContext,
  newAlerts: SentAlert[] = [],
) => {
  const { alerts, places } = context.store.getState();
  context.store.dispatch(
    recordAlerts({
      baselines: advanceBaselines(
        alerts.baselines,
        listWatchedRisks(context),
        newAlerts.map(alert => alert.pathogen),
      ),
      newAlerts,
      earlierAlerts: pruneAlertHistory(alerts.history, places.items),
    }),
  );
};

/** Sends at most one alert per pathogen and local day. A held change waits for the next day. */
export const deliverAlerts = async (context: ServiceContext) => {
  const { store, getLocale, getNow } = context;
  if (selectEntitlement(store.getState()).isLocked) {
    return;
  }
  const now = getNow();
  const { alerts } = store.getState();
  const watchedRisks = listWatchedRisks(context);
  const newAlerts = PATHOGENS.filter(
    pathogen => alerts.lastAlertDays[pathogen] !== toLocalDate(now),
  )
    .map(pathogen => ({
      pathogen,
      sentAt: now,
      changes: findChanges(alerts.baselines, watchedRisks, pathogen),
    }))
    .filter(alert => alert.changes.length > 0);

  // Recorded before the first await, so that overlapping syncs cannot send twice.
  updateAlertBaselines(context, newAlerts);
  await Promise.all(
    newAlerts.map(alert =>
      showNotification(context, {
        ...formatAlert(alert, getLocale()),
        id: `alert.${alert.pathogen}`,
        link: { target: alert.pathogen, placeId: alert.changes[0]?.placeId },
        channelId: 'alerts',
      }),
    ),
  );
};

/** Says once that alerts have stopped, so that silence is not read as a low level. */
export const deliverStopNotice = async (context: ServiceContext) => {
  const state = context.store.getState();
  const isStopped =
    state.places.items.length > 0 && selectEntitlement(state).isLocked;
  if (isStopped === state.alerts.hasSentStopNotice) {
    return;
  }
  context.store.dispatch(setStopNoticeSent(isStopped));
  if (isStopped) {
    const { t } = context.getLocale();
    await showNotification(context, {
      id: 'alertsStopped',
      title: t('alerts.stoppedTitle'),
      body: t('alerts.stoppedText'),
      link: { target: 'home' },
      channelId: 'alerts',
    });
  }
};
