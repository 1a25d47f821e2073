// One physical tablet on the virtual clock: its storage, its own idea of the time and its link outlive the app on it.
import { createMemoryStorage } from '../../storage/memoryStorage.js';

/** `open(env)` resolves to the host or guest. */
export function createDevice({ env, hub, address, open }) {
  const { clock } = env;
  const disk = createMemoryStorage();
  /**
   * `writeMs` is how long a write takes. With `landsEarly` it is on disk before the app hears so. `shortestTimerMs`
   * holds timers back, as a browser does for a hidden page.
   */
  const device = {
    disk,
    skew: 0,
    full: false,
    writeMs: () => 1,
    landsEarly: false,
    shortestTimerMs: 0,
    bytesWritten: 0,
    tablet: null,
    transport: null,
  };
  let boots = 0;
  let [fellAsleepAt, uptimeLost] = [null, 0];

  function store(key, value) {
    disk.set(key, value);
    device.onWritten?.();
  }

  function environment() {
    const boot = (boots += 1);
    const running = () => boot === boots;
    async function set(key, value) {
      const { full, landsEarly } = device;
      if (!full && landsEarly && running()) store(key, value);
      await clock.wait(device.writeMs());
      if (full || !running()) throw new Error('The write failed');
      device.bytesWritten += value.length;
      store(key, value);
    }
    uptimeLost = clock.uptime();
    const uptime = () => (fellAsleepAt ?? clock.uptime()) - uptimeLost;
    const setTimeout = (callback, ms) => clock.setTimeout(callback, Math.max(ms, device.shortestTimerMs));
    const remove = async (key) => running() && disk.remove(key);
    const keys = () => clock.wait(0).then(disk.keys);
    return {
      ...env,
      clock: { ...clock, uptime, setTimeout, now: () => clock.now() + device.skew },
      storage: { ...disk, set, remove, keys },
    };
  }

  return Object.assign(device, {
    view: () => device.tablet.getView(),
    state: () => device.view().state,
    /** Starts the app from whatever is on disk. */
    async boot() {
      const faults = device.transport?.faults;
      device.transport = hub.transport(address);
      Object.assign(device.transport.faults, faults);
      device.tablet = await open(environment());
      device.tablet.connect(device.transport);
      return device;
    },
    /** The app dies without a word to anybody. A write under way may or may not have landed. */
    crash() {
      const faults = { ...device.transport.faults };
      boots += 1;
      fellAsleepAt = null;
      device.transport.cut('silent');
      device.tablet.stop();
      device.tablet = null;
      Object.assign(device.transport.faults, faults);
    },
    /** Its link dies and its uptime stands still, as with the cover closed. Returns a function that wakes it. */
    sleep() {
      [fellAsleepAt, device.isAsleep] = [clock.uptime(), true];
      device.transport.cut('silent');
      return function wake() {
        if (fellAsleepAt !== null) uptimeLost += clock.uptime() - fellAsleepAt;
        [fellAsleepAt, device.isAsleep] = [null, false];
        device.transport.restore();
        device.tablet?.wake();
      };
    },
  });
}
