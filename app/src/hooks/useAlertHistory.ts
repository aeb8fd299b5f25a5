import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useRootSelector } from '../store/hooks';
import { markAlertsRead } from '../store/slices/alertsSlice';

export const useHasUnreadAlerts = () =>
  useRootSelector(state => state.alerts.hasUnread);

/** Past alerts, newest first. Showing them marks them as read. */
export const useAlertHistory = () => {
  const dispatch = useDispatch();
  const history = useRootSelector(state => state.alerts.history);
  useEffect(() => {
    dispatch(markAlertsRead());
  }, [dispatch, history]);
  return history;
};
