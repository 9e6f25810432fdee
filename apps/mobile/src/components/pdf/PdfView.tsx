import { useRef } from 'react';
import { WebView } from 'react-native-webview';

import { handOver } from './hand-over';
import { isPdfOutcome, type PdfViewProps } from './outcome';
import { html } from './phone-page';

const SOURCE = { html };

export function PdfView({ title, bytes, report }: PdfViewProps) {
  const view = useRef<WebView>(null);
  const fail = (): void => report('unreadable');
  return (
    <WebView
      ref={view}
      accessibilityLabel={title}
      source={SOURCE}
      incognito
      cacheEnabled={false}
      domStorageEnabled={false}
      allowsLinkPreview={false}
      // An address outside this list would be handed to the system's browser, not refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onLoad={() => {
        for (const script of handOver(bytes)) view.current?.injectJavaScript(script);
      }}
      onMessage={({ nativeEvent: { data } }) => isPdfOutcome(data) && report(data)}
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
