import type { Codec } from './codecs';
import type { RawCharacteristic, RawService, RawValue } from './driver';
import type { Limits, Value, Values } from '@/types/accessory';
import { flag, negatedFlag, PERCENT, quantity } from './codecs';
import { shortType } from './hap-types';

/** Ties one of an accessory's characteristics to the framework's. */
export type Port = { source: RawCharacteristic; codec: Codec; limits: Limits; latest: Value | undefined };

export const batteryCodecs: Record<string, Codec> = { 79: flag('batteryLow'), 68: quantity('batteryLevel', PERCENT) };

/** What any service may say of its own health. */
export const healthCodecs: Record<string, Codec> = { 75: negatedFlag('inactive'), 77: flag('faulty'), ...batteryCodecs };

export function portsOf(service: RawService, codecs: Record<string, Codec>): Port[] {
  return service.characteristics.flatMap((source) => {
    const codec = codecs[shortType(source.type)];
    if (!codec)
      return [];
    const grid = codec.limits(source);
    return [{ source, codec, limits: { ...grid, writable: source.writable && grid.min <= grid.max }, latest: codec.decode(source.value) }];
  });
}

/** Where two ports carry one flag, such as a service's low battery and its parent's, either raises it. */
export function valuesOf(ports: Port[]): Values {
  const values: Record<string, Value | undefined> = {};
  for (const { codec: { characteristic }, latest } of ports)
    values[characteristic] = values[characteristic] === true ? true : latest ?? values[characteristic];
  return values;
}

/** Takes a new raw value at one of an accessory's ports, and gives what the accessory now holds there. */
export function receive(ports: Port[], port: Port, raw: RawValue): Values {
  port.latest = port.codec.decode(raw);
  return valuesOf(ports.filter(other => other.codec.characteristic === port.codec.characteristic));
}
