import { camera, curtain, device, fan, light, lock, outlet, thermometer, thermostat } from '../../../src/lib/home/stand-in/blueprints';

export const rooms = ['Bathroom', 'Bedroom', 'Dining Room', 'Garage', 'Guest Room', 'Hall', 'Kids Room', 'Kitchen', 'Living Room', 'Office', 'Terrace'];

const lamp = () => light({ brightness: 60 });

/** 88 accessories, named as their makers and a hurried owner left them: every room has the same first seven. */
export const house = rooms.flatMap((room, index) => {
  const last = [['Smart Lock', lock()], ['Camera', camera()], ['Ceiling Fan', fan()], ['Radiator', thermostat()]][index % 4];
  const devices = [
    ['Main Lights', lamp()],
    ['Hue color lamp 1', lamp()],
    ['Hue ambiance spot', lamp()],
    [`Eve Energy ${(0x50A0 + index).toString(16).toUpperCase()}`, outlet()],
    ['Smart Plug', outlet()],
    ['Blind', curtain()],
    ['Temperature', thermometer(20)],
    last,
  ];
  return devices.map(([name, blueprint], place) => device(index * 10 + place + 1, name, room, blueprint));
});
