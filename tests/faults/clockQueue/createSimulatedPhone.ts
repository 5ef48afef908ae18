import { randomUUID } from 'node:crypto';

import { buildQueuedTap } from '@larkshift/domain/clock/buildQueuedTap';
import { getClockStatus } from '@larkshift/domain/clock/clockState';
import { VALID_EVENT_TYPES } from '@larkshift/domain/clock/clockTransitions';
import { clockTapSchema } from '@larkshift/domain/clock/contracts';
import { mergeClockEvents } from '@larkshift/domain/clock/mergeClockEvents';

import { createClockQueueStore, isRefusal } from '@/store/clockQueueStore';

import { SETTINGS } from './createSimulatedServer';

/** Returns a promise that stays pending until the simulation calls the appended operation. */
function deferOperation(operations, run) {
  return new Promise((resolve, reject) => operations.push({ run, resolve, reject }));
}

function failOperation(operation, message) {
  operation?.reject(new Error(message));
}

function completeOperation(operation) {
  operation?.resolve(operation.run());
}

/** The real queue store, on storage, a network and timers that advance only when told to. */
export function createSimulatedPhone(server) {
  const storedValues = new Map();
  const timers = new Set();
  let storageOperations = [];
  let requests = [];
  let replies = [];
  let confirmedEvents = [];
  let isOnline = true;
  let clockErrorMs = 0;
  let serverOffsetMs = 0;
  let store;
  let stopStore;

  const shownTapIds = new Set();
  const dismissedTapIds = new Set();
  const getDeviceTime = () => server.now + clockErrorMs;
  const listRefusalIds = () =>
    store
      .getState()
      .results.filter(isRefusal)
      .map(({ event }) => event.id);

  async function sendTaps(events) {
    const request = { employeeId: SETTINGS.employee.id, sentAt: getDeviceTime(), events };
    const output = await deferOperation(requests, () => server.handleRequest(request));
    await deferOperation(replies, () => undefined);
    serverOffsetMs = output.serverOffsetMs;
    return output.results;
  }

  function launchApp() {
    store = createClockQueueStore({
      employeeId: SETTINGS.employee.id,
      storage: {
        getItem: (key) => deferOperation(storageOperations, () => storedValues.get(key) ?? null),
        setItem: (key, value) =>
          deferOperation(storageOperations, () => storedValues.set(key, value)),
      },
      isOnline: () => isOnline,
      sendTaps,
      setTimer(callback) {
        timers.add(callback);
        return () => timers.delete(callback);
      },
    });
    store.subscribe(({ queuedTaps }) => queuedTaps.forEach(({ tap }) => shownTapIds.add(tap.id)));
    stopStore = store.getState().start();
  }

  /** The server can still receive the request, but nobody waits for its result. */
  function abandonRequest({ run }) {
    return { run, resolve: () => undefined, reject: () => undefined };
  }

  const steps = {
    tapButton(choice) {
      const { isRestored, queuedTaps, results, enqueueTap } = store.getState();
      if (!isRestored) return;
      const answeredEvents = results.flatMap(({ status, event }) =>
        status === 'stored' ? event : [],
      );
      const { state } = mergeClockEvents({
        employee: SETTINGS.employee,
        confirmedEvents: [...answeredEvents, ...confirmedEvents],
        queuedTaps,
        serverOffsetMs,
      });
      const types = VALID_EVENT_TYPES[getClockStatus(state, getDeviceTime() + serverOffsetMs)];
      const tap = clockTapSchema.parse({
        id: randomUUID(),
        type: types[choice % types.length],
        tappedAt: getDeviceTime(),
        wasOffline: !isOnline,
        knownOffsetMs: serverOffsetMs,
      });
      enqueueTap(buildQueuedTap(SETTINGS, state, tap).queuedTap).then(
        () => shownTapIds.add(tap.id),
        () => undefined,
      );
    },
    completeStorageOperation: () => completeOperation(storageOperations.shift()),
    failStorageOperation: () => failOperation(storageOperations.shift(), 'Storage is full'),
    deliverRequest: () => completeOperation(requests.pop()),
    loseRequest: () => failOperation(requests.pop(), 'The request was lost'),
    expireToken: () => failOperation(requests.pop(), 'functions/unauthenticated'),
    timeOutRequest() {
      const request = requests.pop();
      if (request) requests.unshift(abandonRequest(request));
      failOperation(request, 'The request timed out');
    },
    deliverReply: () => completeOperation(replies.shift()),
    loseReply: () => failOperation(replies.shift(), 'The reply was lost'),
    fireTimers() {
      const callbacks = [...timers];
      timers.clear();
      callbacks.forEach((callback) => callback());
    },
    setOnline(value) {
      isOnline = value;
      void store.getState().flushQueue();
    },
    setClockError(errorMs) {
      clockErrorMs = errorMs;
    },
    receiveSnapshot() {
      if (isOnline) confirmedEvents = server.listEvents('stored');
    },
    dismissRefusals() {
      const ids = listRefusalIds();
      if (ids.length === 0) return;
      ids.forEach((id) => dismissedTapIds.add(id));
      store
        .getState()
        .dismissRefusals(ids)
        .catch(() => undefined);
    },
    killApp(keepsPendingWrite) {
      if (keepsPendingWrite) storageOperations[0]?.run();
      storageOperations = [];
      requests = requests.map(abandonRequest);
      replies = [];
      timers.clear();
      launchApp();
    },
    /** Unlike killApp, this leaves the previous store's operations running. */
    signOutAndIn() {
      stopStore();
      confirmedEvents = [];
      serverOffsetMs = 0;
      launchApp();
    },
  };

  launchApp();
  return {
    steps,
    shownTapIds,
    listSeenRefusalIds: () => [...dismissedTapIds, ...listRefusalIds()],
    countQueuedTaps: () => store.getState().queuedTaps.length,
    isIdle: () => storageOperations.length + requests.length + replies.length + timers.size === 0,
  };
}
