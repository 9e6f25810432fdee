// Replaces each library's native half. Everything above it, the app included, is the real code.
const mockPhone = require('./phone').phone;

jest.mock('expo-secure-store', () => require('./stores').secureStore);
jest.mock('expo-file-system', () => require('./stores').fileSystem);
jest.mock('expo-sqlite', () => require('./stores'));
jest.mock('react-native-mmkv', () => require('./stores'));

jest.mock('expo-crypto', () => {
  const { randomFillSync } = require('node:crypto');
  return {
    getRandomValues: randomFillSync,
    getRandomBytes: (count) => randomFillSync(new Uint8Array(count)),
  };
});

jest.mock('expo-device', () => ({ modelName: 'Test phone' }));

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    mockPhone.networkListeners.add(listener);
    listener({ isConnected: mockPhone.connected });
    return () => mockPhone.networkListeners.delete(listener);
  },
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    currentState: 'active',
    addEventListener(_event, listener) {
      mockPhone.stateListeners.add(listener);
      return { remove: () => mockPhone.stateListeners.delete(listener) };
    },
  },
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => Number(mockPhone.hasPasscode),
  async authenticateAsync() {
    mockPhone.prompts++;
    return { success: mockPhone.ownerPresent };
  },
}));

// Each platform's library has its own pair of calls that hides the switcher's preview.
jest.mock('expo-screen-capture', () => {
  const cover = (covered) => async () => void (mockPhone.previewCovered = covered);
  return process.env.EXPO_OS === 'ios'
    ? {
        enableAppSwitcherProtectionAsync: cover(true),
        disableAppSwitcherProtectionAsync: cover(false),
      }
    : { preventScreenCaptureAsync: cover(true), allowScreenCaptureAsync: cover(false) };
});

jest.mock('expo-print', () => ({
  async printToFileAsync({ html }) {
    mockPhone.files.set('file:///cache/printed.pdf', new TextEncoder().encode(html));
    return { uri: 'file:///cache/printed.pdf' };
  },
}));

jest.mock('expo-sharing', () => ({
  async shareAsync(uri, { mimeType }) {
    const text = Buffer.from(mockPhone.files.get(uri)).toString();
    mockPhone.shared.push({ uri, mimeType, text });
  },
}));

jest.mock('react-native-tcp-socket', () => ({
  createConnection(options, connected) {
    const socket = require('node:net').createConnection(options, connected);
    // The library hands over a Uint8Array, which Node's Buffer is not inside Jest's sandbox.
    const emit = socket.emit.bind(socket);
    socket.emit = (event, value) => emit(event, event === 'data' ? Uint8Array.from(value) : value);
    mockPhone.sockets.push(socket);
    return socket;
  },
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }],
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [mockPhone.picked] }),
}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../components/pdf/phone-page', () => ({ html: '' }), { virtual: true });
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');

// Only the bottom sheet animates, and compiling these for its stand-in is slow.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock('react-native-gesture-handler/jestSetup', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Nothing is laid out here, so FlashList is told that it has room for a few rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(100),
  };
});

// The router's Android toolbar is unused, and the preset spends seconds a launch looking for its mock.
jest.mock('@expo/ui/jetpack-compose', () => ({}));
jest.mock('@expo/ui/jetpack-compose/modifiers', () => new Proxy({}, { get: () => jest.fn() }));
