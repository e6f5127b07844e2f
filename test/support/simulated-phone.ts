import { completeOnboarding, toCalendarDate } from '@ebbwise/core';
import { applyRule } from '@ebbwise/mobile/src/store/apply-rule';
import { reconcileNotifications } from '@ebbwise/mobile/src/store/notifications';
import { openStore } from '@ebbwise/mobile/src/store/open-store';
import { dateRead } from '@ebbwise/mobile/src/store/today-slice';

import { LocalNotifier } from '../../dev/notifications/local-notifier';
import { MemoryStore } from './memory-store';

/** The real store and planner over a settable clock. Storage and notifications outlive a restart. */
export class SimulatedPhone {
  now;
  store;
  clock = { now: () => this.now };
  keyValueStore = new MemoryStore();
  notifier = new LocalNotifier(this.clock, { permission: 'granted' });

  /** `localTime` is `YYYY-MM-DDTHH:mm` in the test's time zone. */
  static async install(localTime, startingCash = null) {
    const phone = new SimulatedPhone();
    phone.advanceTo(localTime);
    await phone.restartApp();
    await phone.commit(completeOnboarding, { settings: {}, startingCash });
    return phone;
  }

  /** Moves the clock while the app is not running. */
  advanceTo(localTime) {
    this.now = Date.parse(localTime);
    this.notifier.fireDue();
  }

  async restartApp() {
    const { clock, keyValueStore, notifier } = this;
    const createId = () => crypto.randomUUID();
    this.store = await openStore({ clock, createId, keyValueStore, notifier });
    await this.resumeApp();
  }

  async resumeApp() {
    this.store.dispatch(dateRead(toCalendarDate(this.now)));
    await this.store.dispatch(reconcileNotifications());
  }

  async commit(rule, input) {
    await this.store.dispatch(applyRule(rule, input));
    await this.store.dispatch(reconcileNotifications());
  }

  listDeliveredIds() {
    return this.notifier.getState().delivered.map(({ id }) => id);
  }
}
