const handlers = { receive: new Set(), open: new Set() };

const subscribe = name => handler => {
  handlers[name].add(handler);
  return () => void handlers[name].delete(handler);
};

/** The test version of `PushGateway`: it shows nothing, and a test emits its events. */
export const gateway = {
  refused: false,
  permission: async () => (gateway.refused ? 'refused' : 'granted'),
  register: async () => (gateway.refused ? null : 'fake-push-token'),
  onReceive: subscribe('receive'),
  onOpen: subscribe('open'),
  raise: async push => gateway.emit('receive', push),
  schedule: async () => {},
  clear: async () => {},
  emit: (name, push) => handlers[name].forEach(handler => handler(push)),
};
