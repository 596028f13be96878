const listeners = new Set<(state: object) => void>();
let isConnected = true;

export function setConnected(next: boolean) {
  isConnected = next;
  listeners.forEach(listener => listener({ isConnected }));
}

export const getNetworkStateAsync = async () => ({ isConnected });

export function addNetworkStateListener(listener: (state: object) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
