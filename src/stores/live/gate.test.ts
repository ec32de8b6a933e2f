import { controls, enterHome, live, outcomes, pass, statusOf, writes } from '@tests/support/live-home';
import { accessoryTypes, homeRules } from '@/features/accessories/accessory-types';
import { action, alarm, device, light, lock } from '@/lib/home/stand-in/blueprints';
import { runScene, sendCommand, useConfirmation } from '.';

const question = () => useConfirmation.getState()?.question;
const confirm = () => useConfirmation.getState().answer(true);
const sceneOf = (...actions) => ({ id: 'scene', homeId: 'home', name: 'Scene', actions });

/** From HomeKit's documentation, apart from the types' own rules: the raw writes that open a home, by service and characteristic. */
function expectedRisk(service, characteristic, raw) {
  const risks = { '45 1E': raw === 0 && 'unlock', '7E 67': raw === 3 && 'disarm', '41 32': raw === 0 && 'open', '81 7C': raw > 0 && 'open' };
  return risks[`${service} ${characteristic}`] || undefined;
}

const READ_ONLY = ['1D', '66', 'E', '24', '6A', '22', '71', '70', '76', '69'];

const everyWrite = [...Object.values(accessoryTypes).map(type => type.rules), ...homeRules.untiled]
  .flatMap(rules => rules.services)
  .flatMap(({ type, codecs }) => Object.entries(codecs).filter(([code]) => !READ_ONLY.includes(code)).map(([code, codec]) => [type, code, codec]));

it.each(everyWrite)('sends no risky write to service %s, characteristic %s, unconfirmed, by tap or by scene', async (type, code, codec) => {
  const target = device(1, 'Device', 'Hall', { type, parts: [{ type: code, format: 'uint8', perms: ['pr', 'pw', 'ev'], value: 1 }] });
  for (const raw of [0, 1, 2, 3, 30].filter(each => codec.decode(each) !== undefined)) {
    const scene = sceneOf({ aid: 1, iid: 11, value: raw });
    const risk = expectedRisk(type, code, raw);
    await enterHome([target], [scene]);

    if (live('1.10')) {
      sendCommand('1.10', { [codec.characteristic]: codec.decode(raw) });
      await pass(1000);
      expect(question()?.risk).toBe(risk);
      await pass(30_000);
      expect(writes().filter(write => expectedRisk(type, code, write.value))).toEqual([]);
    }
    const result = runScene(scene);
    await pass(1000);
    expect(question()?.risks).toEqual(risk && [risk]);
    await pass(30_000);
    expect([await result === 'cancelled', controls.sceneRuns().length]).toEqual(risk ? [true, 0] : [false, 1]);
  }
});

const [door, backDoor] = [device(1, 'Door', 'Hall', lock()), device(2, 'Back Door', 'Hall', lock())];
const [siren, lamp] = [device(3, 'Alarm', 'Hall', alarm(3)), device(4, 'Lamp', 'Hall', light())];
const vendorBolt = device(5, 'Gate', 'Yard', { ...lock(), type: 'C0FFEE00-0000-0000-0000-000000000000' });
const home = [door, backDoor, siren, lamp, vendorBolt];

it.each([
  ['unlocks with a boolean', action(door, 'lockTarget', false), 'unlock'],
  ['unlocks a bolt in a vendor\'s service', action(vendorBolt, 'lockTarget', 0), 'unlock'],
  ['sets a mode that we don\'t know', action(siren, 'alarmTarget', 9), 'disarm'],
  ['can\'t be read', { aid: 99, iid: 1, value: 1 }, 'unreadable'],
])('asks about a scene that %s', async (_, sceneAction, risk) => {
  await enterHome(home, [sceneOf(sceneAction)]);
  void runScene(sceneOf());
  await pass(1);
  expect(question().risks).toEqual([risk]);
});

it.each([
  ['an unlock', action(siren, 'alarmTarget', 3), ['disarm', 'unlock']],
  ['a second door', action(backDoor, 'lockTarget', 0), ['unlock']],
])('asks again about a scene that gains %s while its question is open', async (_, first, risks) => {
  await enterHome(home, [sceneOf(first)]);
  const result = runScene(sceneOf());
  await pass(1);
  controls.setScenes('home', [sceneOf(first, action(door, 'lockTarget', 0))]);
  await pass(1000);
  confirm();
  await pass(1000);
  expect([question().risks, controls.sceneRuns()]).toEqual([risks, []]);
  confirm();
  await pass(1000);
  expect([await result, controls.sceneRuns()]).toEqual(['ran', ['scene']]);
});

it.each([['fails', { unreachable: true }], ['hangs', { neverConfirm: true }]])('says that a scene ran in part if one device %s, and reads the rest', async (_, behaviour) => {
  await enterHome(home, [sceneOf(action(lamp, 'on', true), action(siren, 'alarmTarget', 1))]);
  controls.behave(3, { quiet: true, travelMs: 0 });
  controls.behave(4, behaviour);
  const result = runScene(sceneOf());
  await pass(3000);
  expect(statusOf('3.10')).toBe('Armed · Away');
  await pass(2100);
  expect([await result, outcomes.map(({ type }) => type)]).toEqual(['partly', ['sceneIncomplete']]);
});

it('says that a scene that is gone didn\'t run', async () => {
  await enterHome(home);
  expect([await runScene(sceneOf()), outcomes.map(({ type }) => type)]).toEqual(['failed', ['sceneNotSent']]);
});

it('withdraws its question, and says so, when the lock leaves the home', async () => {
  await enterHome(home);
  sendCommand('1.10', { lockTarget: 'unlocked' });
  const { answer } = useConfirmation.getState();
  controls.setHomes([{ id: 'home', name: 'Home', accessories: [backDoor] }]);
  await pass(1);
  answer(true);
  await pass(1000);
  expect([question(), writes(), outcomes]).toMatchObject([undefined, [], [{ type: 'questionWithdrawn', subject: { name: 'Door' } }]]);
});
