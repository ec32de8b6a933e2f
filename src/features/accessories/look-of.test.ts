import fc from 'fast-check';
import { useWording } from '@/lib/i18n';
import { allIcons } from '@/lib/icons/catalogue';
import { lookOf } from './look-of';

it('shows "Locked" or a closed padlock only for a lock that says it is locked, whatever its icon', () => {
  const state = fc.record({
    characteristics: fc.record({ lockState: fc.constantFrom('locked', 'unlocked', 'jammed', 'unknown', undefined), lockTarget: fc.constantFrom('locked', 'unlocked') }),
    reachable: fc.boolean(),
    pending: fc.boolean(),
    travelling: fc.boolean(),
    updating: fc.boolean(),
  });
  const lockIcons = allIcons.map(({ key }) => key).filter(key => key.includes('lock'));
  fc.assert(fc.property(state, fc.constantFrom(undefined, 'sofa', ...lockIcons), (accessory, iconKey) => {
    const { status, icon, action } = lookOf({ ...accessory, category: 'lock', limits: { lockTarget: { writable: true } } }, useWording.getState(), iconKey);
    const closedPadlocks = [icon.glyph, icon.badge, action?.glyph].filter(glyph => /\block\b(?!-open|-smart)/.test(glyph));
    const saysLocked = accessory.characteristics.lockState === 'locked' && !accessory.travelling && !accessory.updating;
    expect(saysLocked || (status !== 'Locked' && closedPadlocks.length === 0)).toBe(true);
  }), { numRuns: 3000 });
});
