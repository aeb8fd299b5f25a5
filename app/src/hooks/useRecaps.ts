import { useEffect } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { useRootSelector } from '../store/hooks';
import { markRecapsRead } from '../store/slices/recapsSlice';

/** A place's recaps, newest first. Leaving the screen marks them as read. */
export const useRecaps = (placeId: number) => {
  const dispatch = useDispatch();
  useEffect(
    () => () => {
      dispatch(markRecapsRead(placeId));
    },
    [dispatch, placeId],
  );
  return useRootSelector(
    state => state.recaps.items.filter(recap => recap.placeId === placeId),
    shallowEqual,
  );
};
