import type { Codec } from './codecs';
import type { RawCharacteristic, RawDevice, RawService } from './driver';
import type { ServiceKind } from './service-kinds';
import type { Accessory, Limits, Unsupported } from '@/types/accessory';
import { codecs } from './codecs';
import { serviceType, shortType } from './hap-types';
import { serviceKinds, unsupportedTypes } from './service-kinds';

/** Ties one of an accessory's characteristics to the framework's. */
export type Port = { source: RawCharacteristic; codec: Codec; limits: Limits };

export type MappedAccessory = { accessory: Accessory; deviceId: string; ports: Port[] };

const isType = (type: string) => (service: RawService): boolean => shortType(service.type) === type;

function portsOf(service: RawService): Port[] {
  const wanted = serviceKinds[shortType(service.type)]?.characteristics;
  return service.characteristics.flatMap((source) => {
    const type = shortType(source.type);
    const codec = codecs[type];
    if (!codec || !wanted?.includes(type))
      return [];
    const grid = codec.limits(source);
    return [{ source, codec, limits: { ...grid, writable: source.writable && grid.min <= grid.max } }];
  });
}

function kindOf(service: RawService): ServiceKind | undefined {
  const kind = serviceKinds[shortType(service.type)];
  const shownAs = serviceKinds[shortType(service.associatedType ?? '')];
  return kind?.category === 'switch' && (shownAs?.category === 'light' || shownAs?.category === 'fan') ? shownAs : kind;
}

/** The accessories of one physical device, and how many of its services we have no tile for. */
export function mapDevice(homeId: string, device: RawDevice): { mapped: MappedAccessory[]; unsupported: Unsupported[] } {
  const { services } = device;
  const parentName = device.name.trim();

  function build(id: string, name: string | undefined, { category, variant }: Omit<ServiceKind, 'characteristics'>, ports: Port[]): MappedAccessory {
    const accessory: Accessory = {
      id,
      homeId,
      name: name?.trim() || parentName,
      plainName: name?.trim() || parentName,
      parentName,
      roomName: device.room?.trim() ?? '',
      category,
      variant,
      reachable: device.reachable,
      characteristics: Object.fromEntries(ports.map(({ codec, source }) => [codec.characteristic, codec.decode(source.value)])),
      limits: Object.fromEntries(ports.map(({ codec, limits }) => [codec.characteristic, limits])),
    };
    return { accessory, deviceId: device.id, ports };
  }

  // A heater linked from a faucet warms a shower, not the room.
  const faucetParts = services.filter(isType(serviceType.faucet)).flatMap(faucet => faucet.linkedIds);
  const waterHeaters = services.filter(isType(serviceType.heaterCooler)).filter(service => faucetParts.includes(service.id));

  const thermometers = services.filter(isType(serviceType.temperatureSensor));
  const hygrometers = services.filter(isType(serviceType.humiditySensor));
  const foldedIn = thermometers.length === 1 && hygrometers.length === 1 ? hygrometers : [];

  const mapped = services.flatMap((service) => {
    const kind = kindOf(service);
    if (!kind || waterHeaters.includes(service) || foldedIn.includes(service))
      return [];
    const parts = service === thermometers[0] ? [service, ...foldedIn] : [service];
    return [build(service.id, service.name, kind, parts.flatMap(portsOf))];
  });
  const camera = device.cameraIds.slice(0, 1).map(id => build(id, undefined, { category: 'camera' }, []));

  return {
    mapped: [...camera, ...mapped],
    unsupported: [...waterHeaters, ...services.filter(service => unsupportedTypes.has(shortType(service.type)))]
      .map(({ id, name }) => ({ id, name: name?.trim() || parentName, roomName: device.room?.trim() ?? '' })),
  };
}
