import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';
import { apiUrl } from './serverAddress';

let online = true;
let stopListening: (() => void) | undefined;
const listeners = new Set<() => void>();

function record({ isConnected, isInternetReachable }: NetInfoState): void {
  const next = isConnected !== false && isInternetReachable !== false;
  if (next === online) return;
  online = next;
  listeners.forEach((listener) => listener());
}

/** Online means that our own server answers. Left to itself, NetInfo would ask Google. */
export function watchConnection(): void {
  stopListening?.();
  NetInfo.configure({
    reachabilityUrl: apiUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  stopListening = NetInfo.addEventListener(record);
}

const DOUBT_EVERY_MS = 20_000;
let lastDoubt = 0;

/** A request got no answer, so the server is asked now, and not at NetInfo's next turn a minute away. */
export function doubtConnection(): void {
  if (!online || Date.now() - lastDoubt < DOUBT_EVERY_MS) return;
  lastDoubt = Date.now();
  void NetInfo.refresh();
}

export const isOnline = (): boolean => online;

export function onConnectionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useOnline = (): boolean => useSyncExternalStore(onConnectionChange, isOnline, isOnline);
