import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../src/types/device.types';

/** A URL outside the whitelist would open in another app without a tap. */
const ORIGIN_WHITELIST = ['*'];

const isAllowedRequest = ({ url }: { url: string }): boolean =>
  /^(https|about):/.test(url);

export const WebPage = ({ url, onLoadEnd, onError }: WebPageProps) => (
  <WebView
    source={{ uri: url }}
    incognito
    thirdPartyCookiesEnabled={false}
    originWhitelist={ORIGIN_WHITELIST}
    onShouldStartLoadWithRequest={isAllowedRequest}
    onLoadEnd={onLoadEnd}
    onError={onError}
    onHttpError={onError}
    onRenderProcessGone={onError}
    onContentProcessDidTerminate={onError}
  />
);
