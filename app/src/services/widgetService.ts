import { selectWidgetPlace } from '../store/selectors';
import { buildWidgetTimeline } from '../text/widgetTimeline';
import type { ServiceContext } from './context.types';

export const publishWidget = ({
  device,
  store,
  getCachedSnapshots,
  getLocale,
  getNow,
}: ServiceContext) => {
  const state = store.getState();
  const place = selectWidgetPlace(state);
  if (!place) {
    return device.widget.clear();
  }
  const input = {
    place,
    snapshots: getCachedSnapshots(place.region.id),
    entitlementRecord: state.entitlement,
    locale: getLocale(),
  };
  return device.widget.publish(buildWidgetTimeline(input, getNow()));
};
