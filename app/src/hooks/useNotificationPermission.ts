import { useRuntime } from '../contexts/RuntimeContext';
import { runSteps } from '../runtime/createSync';
import { requestPermission } from '../services/notificationService';
import { useRootSelector } from '../store/hooks';

export const useNotificationPermission = () => {
  const runtime = useRuntime();
  return {
    permission: useRootSelector(state => state.device.permission),
    requestPermission: () => runSteps(runtime, { requestPermission }),
    openSettings: () => runtime.device.notifier.openSettings(),
  };
};
