export interface Connectivity {
  /** True with any network connection. It does not promise that the server is reachable. */
  isOnline(): Promise<boolean>;
  /** Also fires when one type of network replaces another. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
