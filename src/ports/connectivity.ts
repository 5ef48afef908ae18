export interface Connectivity {
  /** False only when the phone certainly has no network. True does not promise a response. */
  isOnline: () => boolean;
  subscribe: (listener: () => void) => () => void;
}
