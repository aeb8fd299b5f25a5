import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { Runtime } from '../../src/runtime/createRuntime';
import { layout } from '../../src/theme/layout';
import { DataModeBanner } from '../DataModeBanner';
import type { DevSession } from '../devSession';

const RETRY_INTERVAL_MS = 1000;

export interface DevApp {
  mode: DevSession['mode'];
  runtime: Runtime;
}

interface DevRootProps {
  serverUrl: string;
  loadDevApp(): Promise<DevApp>;
}

export const DevRoot = ({ serverUrl, loadDevApp }: DevRootProps) => {
  const [devApp, setDevApp] = useState<DevApp | null>(null);

  useEffect(() => {
    const loadWithRetry = () =>
      loadDevApp().then(setDevApp, () => {
        setTimeout(loadWithRetry, RETRY_INTERVAL_MS);
      });
    void loadWithRetry();
  }, [loadDevApp]);

  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={layout.fill}>
        {devApp ? (
          <>
            <DataModeBanner mode={devApp.mode} />
            <App runtime={devApp.runtime} initialMetrics={null} />
          </>
        ) : (
          <Text style={styles.notice}>
            Waiting for {serverUrl}. Start it with npm run dev:server.
          </Text>
        )}
      </SafeAreaView>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  notice: { padding: 24, color: 'gray', fontSize: 16, textAlign: 'center' },
});
