import type { Node } from 'yoga-layout/load';

export type Point = { x: number; y: number };
export type Frame = Point & { width: number; height: number };

const WITHOUT_GLYPHS = /\p{Co}/gu;

/** One node of the shadow tree. Its `props` are those that reach the native side, with the style spread among them. */
export class View {
  props: Record<string, any> = {};
  parent?: View;
  children: View[] = [];
  /** Absent for a run of text inside a paragraph. */
  yoga?: Node;
  scrolled: Point = { x: 0, y: 0 };

  constructor(readonly tag: number, readonly type: string, readonly layOut: () => void) {}

  get isInput() { return this.type.endsWith('TextInputView'); }
  get isScroller() { return this.type === 'RCTScrollView'; }
  get ancestry(): View[] { return [this, ...this.parent?.ancestry ?? []]; }

  /** The children that are drawn: a stack of screens shows only its last. */
  get shownChildren(): View[] {
    return (this.type === 'RNSScreenStack' ? this.children.slice(-1) : this.children).filter(({ props }) => props.display !== 'none');
  }

  /** This view and all that are drawn in it, in reading order. */
  get all(): View[] { return [this, ...this.shownChildren.flatMap(child => child.all)]; }

  get rawText(): string { return this.props.text ?? this.children.map(child => child.rawText).join(''); }

  /** Each paragraph in this view, without icons. */
  get texts(): string[] {
    return this.all.filter(({ type }) => type === 'RCTText').map(view => view.rawText.replace(WITHOUT_GLYPHS, '').trim()).filter(Boolean);
  }

  get role(): string | undefined {
    const role = this.props.role ?? this.props.accessibilityRole;
    return this.isInput ? 'textbox' : { adjustable: 'slider', header: 'heading' }[role] ?? role;
  }

  /** What VoiceOver calls it. */
  get name(): string { return this.props.accessibilityLabel ?? this.texts.join(' '); }
  get state(): { disabled?: boolean; checked?: boolean | 'mixed'; selected?: boolean; busy?: boolean } { return this.props.accessibilityState ?? {}; }

  /** Its place in its parent, as `onLayout` reports it. */
  get layout(): Frame {
    this.layOut();
    const { left = 0, top = 0, width = 0, height = 0 } = this.yoga?.getComputedLayout() ?? {};
    return { x: left, y: top, width, height };
  }

  /** Its place in the window, after scrolling and translations. */
  get frame(): Frame {
    const frame = this.layout;
    const origin = this.parent?.frame ?? { x: 0, y: 0 };
    const scrolled = this.parent?.scrolled ?? { x: 0, y: 0 };
    const shift = (axis: string) => (this.props.transform ?? []).reduce((sum, step) => sum + (Number(step[axis]) || 0), 0);
    return { ...frame, x: origin.x - scrolled.x + frame.x + shift('translateX'), y: origin.y - scrolled.y + frame.y + shift('translateY') };
  }

  get centre(): Point {
    const { x, y, width, height } = this.frame;
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Keeps a failed expectation short. */
  toJSON() { return `<${this.role ?? this.type} ${JSON.stringify(this.name.slice(0, 80))}>`; }
}
