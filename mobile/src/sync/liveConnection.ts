import type { EngineContext } from './engineOptions';
import type { Replica } from './replica';

/** The part of WebSocket that the engine uses. */
export interface LiveSocket {
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (url: string) => LiveSocket;

export interface LiveConnection {
  /** Opens the socket for `replica`, unless one is open. It closes with the replica. */
  connect(replica: Replica): void;
  disconnect(): void;
}

/** Calls `onSignal` when the server announces a change, or closes the socket as on a removal. */
export function createLiveConnection(
  { apiUrl, openSocket }: EngineContext,
  onSignal: () => void,
): LiveConnection {
  let currentSocket: LiveSocket | undefined;

  function disconnect(): void {
    const socket = currentSocket;
    currentSocket = undefined;
    socket?.close();
  }

  return {
    disconnect,
    connect({ cache, signal, token }) {
      if (currentSocket || signal.aborted) return;
      const socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
      currentSocket = socket;
      signal.addEventListener('abort', disconnect);

      socket.addEventListener('open', () => {
        if (socket === currentSocket) socket.send(JSON.stringify({ token }));
      });
      socket.addEventListener('message', ({ data }) => {
        const { cursor } = cache.getCheckpoint();
        if (cursor === null || !String(data).includes(JSON.stringify(cursor))) onSignal();
      });
      const handleClose = (): void => {
        if (socket !== currentSocket) return;
        disconnect();
        onSignal();
      };
      socket.addEventListener('close', handleClose);
      socket.addEventListener('error', handleClose);
    },
  };
}
