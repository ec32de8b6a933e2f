import type { Gate } from './gate';
import type { TrackedAccessory } from './tracked-accessory';
import type { Accessory, Values } from '@/types/accessory';
import { snap } from '@/lib/home/limits';
import { characteristicsOf } from '@/types/accessory';
import { PowerMemory } from './power-memory';

/** `drag`: a finger is still moving. `drop`: it has lifted. `step`: a press of − or +, gathered with the next. */
export type Gesture = 'tap' | 'drag' | 'drop' | 'step';

/** Keeps what the device has and takes, with numbers on its grid. */
function acceptable(changes: Values, { limits }: Accessory): Values {
  return Object.fromEntries(characteristicsOf(changes).flatMap((key) => {
    const own = limits[key];
    const wanted = changes[key];
    if (!own?.writable || wanted === undefined || Number.isNaN(wanted))
      return [];
    const value = typeof wanted === 'number' ? snap(wanted, own) : wanted;
    return own.allowed?.includes(value) === false ? [] : [[key, value]];
  }));
}

/** The one path by which every screen controls an accessory. The gate is in here, so none can skip it. */
export function createCommands(gate: Gate): (tracked: TrackedAccessory, wanted: Values, gesture: Gesture) => void {
  const memories = new WeakMap<TrackedAccessory, PowerMemory>();

  return (tracked, wanted, gesture) => {
    const { live, rules, state } = tracked;
    const memory = memories.get(tracked) ?? new PowerMemory(rules.writes);
    memories.set(tracked, memory);

    const changes = acceptable(memory.complete(wanted, live, gesture === 'drag'), live);
    const effect = { ...changes, ...state.impliedBy(changes, true) };
    const stoodStill = (gesture === 'drag' || gesture === 'drop') && characteristicsOf(effect).every(key => effect[key] === live.characteristics[key]);
    if (characteristicsOf(changes).length === 0 || stoodStill)
      return;

    const risk = characteristicsOf(changes).map(key => rules.risk(key, changes[key])).find(Boolean);
    if (risk)
      void gate.ask({ accessory: live, risk }).then(confirmed => confirmed && tracked.write(changes, false));
    else
      tracked.write(changes, gesture === 'step');
  };
}
