// A double tap is one decision: its second touch is dropped unless it repeats a toggle or a stepper, or lands on a neighbour that was there before.

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_POINTS = 44;

/** A finger that moves no further than this has stayed on its spot. */
const SLOP = 10;

/** Where a finger was, and when by the event's own clock, which a busy app can't stretch. */
export type Contact = { x: number; y: number; time: number };

export type Control = {
  repeats: boolean;
  /** How many touches had begun when it appeared, or last came to mean something else. */
  since: number;
  /** Its place in the window, or nothing once it is gone or disabled. */
  locate: () => { x: number; y: number } | undefined;
};

/** A touch that counted, with its control as it found it. */
type Decision = { serial: number; start: Contact; control?: Control; repeats?: boolean; place?: ReturnType<Control['locate']> };

export type Touch = { start: Contact; dropped: boolean };

const distance = (a: { x: number; y: number }, b: { x: number; y: number }): number => Math.hypot(a.x - b.x, a.y - b.y);

function hasStayed({ control, place }: Decision): boolean {
  if (!control)
    return true;
  const now = control.locate();
  return now !== undefined && place !== undefined && distance(now, place) < 1;
}

export class TouchGuard {
  /** How many touches have begun. */
  count = 0;

  private start?: Contact;
  private last?: Contact;
  /** The latest touch's own decision, or the one that it follows closely. Drumming on one spot keeps following the first. */
  private decision?: Decision;
  private coveredAt = -1;

  begin(contact: Contact): void {
    const { last } = this;
    const follows = last && contact.time - last.time <= DOUBLE_TAP_MS && distance(contact, last) <= DOUBLE_TAP_POINTS;
    this.count += 1;
    this.start = contact;
    this.last = contact;
    if (!follows)
      this.decision = { serial: this.count, start: contact };
  }

  end(contact: Contact): void {
    this.last = contact;
  }

  /** Something has covered or uncovered controls that stay in their places, as a sheet does. */
  noteCover(): void {
    this.coveredAt = this.count;
  }

  /** The latest touch lies on `control`. */
  claim(control: Control): Touch | undefined {
    const { start, decision } = this;
    if (!start || !decision)
      return undefined;
    const cameDuringTouch = control.since >= this.count;
    const dropped = cameDuringTouch || (decision.serial < this.count && !this.mayFollow(decision, control, start));
    if (!dropped)
      this.decision = { serial: this.count, start, control, repeats: control.repeats, place: control.locate() };
    return { start, dropped };
  }

  private mayFollow(first: Decision, control: Control, start: Contact): boolean {
    if (this.coveredAt >= first.serial)
      return false;
    if (control === first.control)
      return control.repeats && first.repeats === true;
    const wasThere = control.since < first.serial;
    const sameSpot = first.control !== undefined && distance(start, first.start) <= SLOP;
    return wasThere && !sameSpot && hasStayed(first);
  }
}

/** Whether a touch that lifts at `end` presses its control. */
export function isTap(touch: Touch | undefined, end: Contact): boolean {
  return touch !== undefined && !touch.dropped && distance(touch.start, end) <= SLOP;
}

export const touchGuard = new TouchGuard();
