import { render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import ViewerWebView from './ViewerWebView';

jest.mock('../../../pdf-viewer/generated/viewer.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ text: async () => `content of ${uri}` })),
}));
jest.mock('react-native-webview', () => {
  const { View } = jest.requireActual('react-native');
  return { WebView: (props) => <View testID="web-view" {...props} /> };
});

const onMessage = jest.fn();
const onError = jest.fn();

async function renderWebView() {
  render(<ViewerWebView onMessage={onMessage} onError={onError} />);
  return (await screen.findByTestId('web-view')).props;
}

beforeEach(() => {
  jest.clearAllMocks();
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: 'file:///v.html' }) });
});

test('loads the bundled page, without storage or file access', async () => {
  const props = await renderWebView();

  expect(props.source.html).toBe('content of file:///v.html');
  expect(props.incognito).toBe(true);
  expect(props.allowFileAccess).toBeUndefined();
});

test('refuses every navigation but the page itself', async () => {
  const { source, originWhitelist, onShouldStartLoadWithRequest } = await renderWebView();

  expect(originWhitelist).toEqual(['*']);
  expect(onShouldStartLoadWithRequest({ url: source.baseUrl })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

test('passes on the text of a message', async () => {
  (await renderWebView()).onMessage({ nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  async (eventName) => {
    (await renderWebView())[eventName]({ nativeEvent: {} });

    expect(onError).toHaveBeenCalledWith(new Error('The web view process was terminated'));
  },
);

test('reports an asset that cannot be read', async () => {
  const error = new Error('No space left on device');
  Asset.fromModule.mockReturnValue({ downloadAsync: () => Promise.reject(error) });
  render(<ViewerWebView onMessage={onMessage} onError={onError} />);

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});
