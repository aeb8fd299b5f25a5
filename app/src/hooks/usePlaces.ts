import { useDispatch } from 'react-redux';
import { useRuntime } from '../contexts/RuntimeContext';
import { MAX_PLACE_COUNT, type Place, type PlaceDraft } from '../domain/place';
import { useRootSelector } from '../store/hooks';
import { selectActivePlace, selectWidgetPlace } from '../store/selectors';
import {
  addPlace,
  removePlace,
  setActivePlace,
  setWidgetPlace,
  updatePlace,
} from '../store/slices/placesSlice';

/** Only for the main navigator, which is mounted while a place exists. */
export const useActivePlace = (): Place => {
  const place = useRootSelector(selectActivePlace);
  if (!place) {
    throw new Error('useActivePlace was called before onboarding');
  }
  return place;
};

export const usePlaces = () => {
  const { getNow } = useRuntime();
  const dispatch = useDispatch();
  const places = useRootSelector(state => state.places.items);
  return {
    places,
    canAddPlace: places.length < MAX_PLACE_COUNT,
    widgetPlace: useRootSelector(selectWidgetPlace),
    addPlace: (draft: PlaceDraft) =>
      dispatch(addPlace({ draft, now: getNow() })),
    updatePlace: (id: number, changes: Partial<PlaceDraft>) =>
      dispatch(updatePlace({ id, changes, now: getNow() })),
    removePlace: (id: number) => dispatch(removePlace(id)),
    setActivePlace: (id: number) => dispatch(setActivePlace(id)),
    setWidgetPlace: (id: number) => dispatch(setWidgetPlace(id)),
  };
};
