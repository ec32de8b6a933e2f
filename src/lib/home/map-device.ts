import type { RawDevice, RawService } from './driver';
import type { Port } from './ports';
import type { HomeRules, ServiceRule } from './type-rules';
import type { Accessory, Category, Unsupported } from '@/types/accessory';
import { categories } from '@/types/accessory';
import { serviceType, shortType } from './hap-types';
import { batteryCodecs, healthCodecs, portsOf, valuesOf } from './ports';

export type MappedAccessory = { accessory: Accessory; deviceId: string; ports: Port[] };

type Kind = ServiceRule & { category: Category };

/** Services that people would look for, whether or not they have a tile. Firmware and the like are not among them. */
const NOTABLE_TYPES = new Set([
  ...['41', '81', 'D7', 'CF', 'D0'], // garage door, door, faucet, irrigation, valve
  ...['7F', '80', '83', '84', '85', '86', '87', '8D', '97'], // gas, contact, leak, light, motion, occupancy, smoke and air sensors
  ...['B9', 'BA', 'BB', 'BD'], // slats, filter, air purifier, humidifier
  ...['89', 'D8', '113', '121', '228'], // button, television, speaker, doorbell, smart speaker
]);

const isType = (type: string) => (service: RawService): boolean => shortType(service.type) === type;

/** A heater linked from a faucet warms a shower, not the room. */
function waterHeatersOf(services: RawService[]): RawService[] {
  const faucetParts = services.filter(isType(serviceType.faucet)).flatMap(faucet => faucet.linkedIds);
  return services.filter(isType(serviceType.heaterCooler)).filter(service => faucetParts.includes(service.id));
}

/** A device's only thermometer and only hygrometer, which make one accessory. */
function mergedSensorsOf(services: RawService[]): RawService[] {
  const thermometers = services.filter(isType(serviceType.temperatureSensor));
  const hygrometers = services.filter(isType(serviceType.humiditySensor));
  return thermometers.length === 1 && hygrometers.length === 1 ? [...thermometers, ...hygrometers] : [];
}

type DeviceMapper = (homeId: string, device: RawDevice) => { mapped: MappedAccessory[]; unsupported: Unsupported[] };

/** Gives the accessories of one physical device, and those of its services that have no tile. */
export function createDeviceMapper({ types }: HomeRules, typeName: (category: Category) => string): DeviceMapper {
  const kinds = new Map(categories.flatMap(category => types[category].rules.services.map((rule): [string, Kind] => [rule.type, { ...rule, category }])));
  const ownPorts = (service: RawService): Port[] => portsOf(service, { ...healthCodecs, ...kinds.get(shortType(service.type))?.codecs });

  function kindOf(service: RawService): Kind | undefined {
    const kind = kinds.get(shortType(service.type));
    const shownAs = kinds.get(shortType(service.associatedType ?? ''));
    return kind?.category === 'switch' && (shownAs?.category === 'light' || shownAs?.category === 'fan') ? shownAs : kind;
  }

  return (homeId, device) => {
    const { services } = device;
    const parentName = device.name.trim();
    const roomName = device.room?.trim() ?? '';
    const batteries = services.filter(isType(serviceType.battery));
    const waterHeaters = waterHeatersOf(services);
    const mergedSensors = mergedSensorsOf(services);

    function build(service: Pick<RawService, 'id' | 'name' | 'linkedIds'>, { category, variant }: Pick<Kind, 'category' | 'variant'>, own: Port[]): MappedAccessory {
      const battery = batteries.find(({ id }) => service.linkedIds.includes(id)) ?? batteries[0];
      const ports = battery ? [...own, ...portsOf(battery, batteryCodecs)] : own;
      const name = service.name?.trim() || parentName || typeName(category);
      const accessory: Accessory = {
        id: service.id,
        homeId,
        name,
        plainName: name,
        parentName,
        roomName,
        category,
        variant: variant ?? undefined,
        reachable: device.reachable,
        characteristics: valuesOf(ports),
        limits: Object.fromEntries(ports.map(({ codec, limits }) => [codec.characteristic, limits])),
      };
      return { accessory, deviceId: device.id, ports };
    }

    const camera = device.cameraIds.slice(0, 1).map(id => build({ id, linkedIds: [] }, { category: 'camera', variant: null }, []));
    const mapped = services.flatMap((service) => {
      const kind = kindOf(service);
      if (!kind || waterHeaters.includes(service) || service === mergedSensors[1])
        return [];
      return [build(service, kind, (service === mergedSensors[0] ? mergedSensors : [service]).flatMap(ownPorts))];
    });
    const untiled = services.filter(service => waterHeaters.includes(service) || (NOTABLE_TYPES.has(shortType(service.type)) && !kindOf(service)));

    return { mapped: [...camera, ...mapped], unsupported: untiled.map(({ id, name }) => ({ id, name: name?.trim() || parentName, roomName })) };
  };
}
