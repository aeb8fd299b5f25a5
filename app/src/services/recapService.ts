import type { Place } from '../domain/place';
import { buildDueRecaps, type WeeklyRecap } from '../domain/recap';
import { selectUnlockedPlaces } from '../store/selectors';
import { addRecap } from '../store/slices/recapsSlice';
import { formatRecapParagraph } from '../text/recapText';
import type { ServiceContext } from './context.types';
import { showNotification } from './notificationService';

/** Stores the recaps due for `place` and returns the newest of them. */
const storeDueRecaps = (
  { store, queries, queryClient }: ServiceContext,
  place: Place,
): WeeklyRecap | undefined => {
  const { clock, recaps, settings } = store.getState();
  const cached = queryClient.getQueryData(
    queries.snapshots(place.region.id).queryKey,
  );
  if (!cached) {
    return undefined;
  }
  const dueRecaps = buildDueRecaps({
    place,
    snapshots: cached.value,
    newestRecap: recaps.items.find(({ placeId }) => placeId === place.id),
    recapDay: settings.recapDay,
    // The server's time bounds a phone clock that is fast.
    fetchedAt: Math.min(cached.fetchedAt, clock.lastServerTime),
  });
  for (const recap of dueRecaps) {
    store.dispatch(addRecap({ ...recap, placeId: place.id, isRead: false }));
  }
  return dueRecaps.at(-1);
};

/** Stores every due recap and announces them with one notification. */
export const deliverRecaps = async (context: ServiceContext) => {
  const [first, ...others] = selectUnlockedPlaces(
    context.store.getState(),
  ).flatMap(place => {
    const recap = storeDueRecaps(context, place);
    return recap ? { place, recap } : [];
  });
  if (!first) {
    return;
  }
  const locale = context.getLocale();
  const { t, formatName } = locale;
  const text = others.every(
    ({ recap }) => recap.regionId === first.recap.regionId,
  )
    ? {
        title: t('recap.notificationTitle', {
          region: formatName(first.place.region.name),
        }),
        body: formatRecapParagraph(first.recap, locale),
      }
    : { title: t('recap.title'), body: t('recap.notificationSeveral') };
  await showNotification(context, {
    ...text,
    id: 'recap',
    link: { target: 'recap', placeId: first.place.id },
    channelId: 'recaps',
  });
};
