// One physical tablet on the virtual clock: its storage, its own idea of the time and its link outlive the app on it.
import { createMemoryStorage } from '../../memoryStorage.js';

export function createDevice({ clock, hub, random, role, address, open }) {
  const disk = createMemoryStorage();
  /** `writeMs` is how long a write takes. With `landsEarly` it is on disk before the app hears so. */
  const device = { disk, skew: 0, full: false, writeMs: () => 1, landsEarly: false, tablet: null, transport: null };
  let boots = 0;

  function environment() {
    const boot = (boots += 1);
    const running = () => boot === boots;
    async function set(key, value) {
      const { full, landsEarly } = device;
      if (!full && landsEarly && running()) disk.set(key, value);
      await clock.wait(device.writeMs());
      if (full || !running()) throw new Error('The write failed');
      disk.set(key, value);
    }
    return {
      clock: { ...clock, now: () => clock.now() + device.skew },
      randomBytes: random.bytes,
      storage: { ...disk, set },
    };
  }

  return Object.assign(device, {
    view: () => device.tablet.getView(),
    state: () => device.view().state,
    /** Starts the app from whatever is on disk. */
    async boot() {
      const faults = device.transport?.faults;
      device.transport = hub.transport(role, address);
      Object.assign(device.transport.faults, faults);
      device.tablet = await open(environment());
      device.tablet.connect(device.transport);
      return device;
    },
    /** The app dies without a word to anybody. A write under way may or may not have landed. */
    crash() {
      const faults = { ...device.transport.faults };
      boots += 1;
      device.transport.cut('silent');
      device.tablet.stop();
      device.tablet = null;
      Object.assign(device.transport.faults, faults);
    },
  });
}
