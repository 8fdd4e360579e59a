// The phone's connection. `network.server` is the in-memory server, behind axios.
const mockNetwork = (globalThis.networkState ??= {
  online: true,
  server: null,
  /** Every request that reached the server, as "PUT /activities/…". */
  calls: [],
  /** Servers at other addresses than the build's own. Nothing answers anywhere else. */
  others: {},
  /** What NetInfo was configured with. */
  settings: {},
  listeners: new Set(),
  setOnline(online) {
    this.online = online;
    this.listeners.forEach(listener => listener(this.status()));
  },
  status() {
    // On iOS NetInfo knows this only by polling, and says false when that is off.
    const knows =
      require('react-native').Platform.OS === 'android' ||
      this.settings.reachabilityShouldRun?.() !== false;
    return {
      isConnected: this.online,
      isInternetReachable: this.online && knows,
    };
  },
});

jest.mock('@react-native-community/netinfo', () => {
  const { useEffect, useState } = require('react');
  const addEventListener = listener => {
    mockNetwork.listeners.add(listener);
    return () => void mockNetwork.listeners.delete(listener);
  };
  function useNetInfo() {
    const [status, setStatus] = useState(() => mockNetwork.status());
    useEffect(() => addEventListener(setStatus), []);
    return status;
  }
  return {
    addEventListener,
    useNetInfo,
    fetch: async () => mockNetwork.status(),
    configure: settings => void (mockNetwork.settings = settings),
  };
});

jest.mock('axios', () => {
  const axios = jest.requireActual(
    '../../../node_modules/axios/dist/node/axios.cjs',
  );
  axios.defaults.adapter = async config => {
    const server =
      config.baseURL === process.env.EXPO_PUBLIC_SERVER_URL
        ? mockNetwork.server
        : mockNetwork.others[config.baseURL];
    if (!mockNetwork.online || !server)
      throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
    const method = config.method.toUpperCase();
    mockNetwork.calls.push(`${method} ${config.url}`);
    const { status, body } = await server.handle({
      method,
      path: config.url,
      query: config.params,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    });
    const response = { status, data: body, headers: {}, config };
    if (status >= 400)
      throw new axios.AxiosError(
        'Refused',
        'ERR_BAD_REQUEST',
        config,
        null,
        response,
      );
    return response;
  };
  return axios;
});

module.exports = { network: mockNetwork };
