import type { PlannedNotification } from '@ebbwise/core';
import type {
  Clock,
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from '@ebbwise/mobile/src/ports';
import { partition } from 'es-toolkit/array';

export interface NotifierState {
  permission: NotificationPermission;
  /** Soonest first. */
  pending: PlannedNotification[];
  /** Oldest first. */
  delivered: PlannedNotification[];
  /** A response made while no app was subscribed. The next subscriber receives it. */
  launchResponse: NotificationResponse | null;
}

type ResponseListener = (response: NotificationResponse) => void;

/** Stands in for the system's scheduler. It keeps a list, and fires from it on demand. */
export class LocalNotifier implements Notifier {
  private readonly clock: Clock;
  private readonly stateListeners = new Set<() => void>();
  private readonly responseListeners = new Set<ResponseListener>();
  private state: NotifierState;

  constructor(clock: Clock, initialState: Partial<NotifierState> = {}) {
    this.clock = clock;
    this.state = {
      permission: 'undetermined',
      pending: [],
      delivered: [],
      launchResponse: null,
      ...initialState,
    };
  }

  schedule(id: string, date: Date, title: string, body: string) {
    const fireAt = date.getTime();
    const pending = this.state.pending
      .filter((notification) => notification.id !== id)
      .concat({ id, fireAt, title, body })
      .sort((a, b) => a.fireAt - b.fireAt);
    this.setState({ pending });
    if (fireAt <= this.clock.now()) this.fireById(id);
    return Promise.resolve();
  }

  cancel(id: string) {
    const { pending } = this.state;
    this.setState({
      pending: pending.filter((notification) => notification.id !== id),
    });
    return Promise.resolve();
  }

  dismissDelivered() {
    this.setState({ delivered: [] });
    return Promise.resolve();
  }

  listPendingIds() {
    return Promise.resolve(this.state.pending.map(({ id }) => id));
  }

  permission() {
    return Promise.resolve(this.state.permission);
  }

  /** Simulates a user who accepts the prompt. */
  requestPermission() {
    if (this.state.permission === 'undetermined')
      this.setState({ permission: 'granted' });
    return Promise.resolve();
  }

  /** Simulates a user who allows notifications in the system's settings. */
  openSettings() {
    this.setState({ permission: 'granted' });
    return Promise.resolve();
  }

  subscribeToResponses(listener: ResponseListener) {
    const { launchResponse } = this.state;
    this.responseListeners.add(listener);
    if (launchResponse) {
      this.setState({ launchResponse: null });
      listener(launchResponse);
    }
    return () => void this.responseListeners.delete(listener);
  }

  sendResponse(response: NotificationResponse): void {
    for (const listener of this.responseListeners) listener(response);
  }

  fireDue(): void {
    this.fireMatching(({ fireAt }) => fireAt <= this.clock.now());
  }

  fireById(id: string): void {
    this.fireMatching((notification) => notification.id === id);
  }

  readonly getState = (): NotifierState => this.state;

  setState(changes: Partial<NotifierState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.stateListeners) listener();
  }

  readonly subscribeToState = (listener: () => void) => {
    this.stateListeners.add(listener);
    return () => void this.stateListeners.delete(listener);
  };

  /** Without permission a notification that fires is discarded, as on a phone. */
  private fireMatching(
    predicate: (notification: PlannedNotification) => boolean,
  ): void {
    const { permission, delivered } = this.state;
    const [fired, pending] = partition(this.state.pending, predicate);
    this.setState({
      pending,
      delivered:
        permission === 'granted' ? [...delivered, ...fired] : delivered,
    });
  }
}
