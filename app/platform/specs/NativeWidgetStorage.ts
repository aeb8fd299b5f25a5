import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

/** The storage that the widgets read. Both methods redraw them. */
export interface Spec extends TurboModule {
  saveTimeline(timelineJson: string): Promise<void>;
  deleteTimeline(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetStorage');
