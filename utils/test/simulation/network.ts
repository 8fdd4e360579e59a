import axios, { AxiosError } from 'axios';

const overHttp = axios.getAdapter('http');

/** A connection to the real server that loses, repeats and fails requests while `faults.on`. */
export function faultyNetwork(baseURL, random, faults) {
  const stragglers = [];
  const broken = config =>
    new AxiosError('Network Error', 'ERR_NETWORK', config);
  const failing = (config, status, data) =>
    new AxiosError('Failed', 'ERR_BAD_RESPONSE', config, null, {
      status,
      data,
      headers: {},
      config,
    });

  const FAULTS = {
    droppedRequest: config => Promise.reject(broken(config)),
    lostReply: config =>
      overHttp(config).finally(() => Promise.reject(broken(config))),
    repeat: config => overHttp(config).then(() => overHttp(config)),
    lateRepeat(config) {
      stragglers.push(config);
      return overHttp(config);
    },
    serverFault: config =>
      Promise.reject(
        failing(config, 500, {
          error: { code: 'internal', message: 'Something broke.' },
        }),
      ),
    proxyPage: config =>
      Promise.reject(failing(config, random() < 0.5 ? 502 : 403, '<html>')),
    captivePortal: async config => ({
      status: 200,
      data: '<html>',
      headers: {},
      config,
    }),
    async endedSession(config) {
      await overHttp({
        ...config,
        method: 'post',
        url: '/auth/sign-out',
        data: undefined,
        params: undefined,
      });
      return overHttp(config);
    },
  };
  const names = Object.keys(FAULTS);

  async function adapter(config) {
    if (!faults.on || config.url === '/auth/email') return overHttp(config);
    if (stragglers.length && random() < 0.2)
      await overHttp(stragglers.shift()).catch(() => {});
    if (random() > 0.3) return overHttp(config);
    const name = names[Math.floor(random() * names.length)];
    faults.met[name] = (faults.met[name] ?? 0) + 1;
    return FAULTS[name](config);
  }

  return axios.create({ baseURL, adapter, proxy: false });
}
