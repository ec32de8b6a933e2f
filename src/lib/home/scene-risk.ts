import type { RawAction } from './driver';
import type { HomeRules, Risk } from './type-rules';
import { shortType } from './hap-types';

export type SceneRisk = Risk | 'unreadable';

/** Puts a scene's action to the same `risk` as a tap. */
export function riskOfAction({ types, untiled }: HomeRules, { serviceType, characteristicType, value }: RawAction): SceneRisk | undefined {
  if (serviceType === undefined || characteristicType === undefined || value === undefined || value === null)
    return 'unreadable';

  const verdicts = [...Object.values(types).map(type => type.rules), ...untiled].flatMap(({ services, risk }) => services.flatMap(({ type, codecs }) => {
    const codec = codecs[shortType(characteristicType)];
    return codec ? [{ type, risk: risk(codec.characteristic, codec.decode(value)) }] : [];
  }));
  // A bolt can sit in a vendor's service too. There, any type that knows the characteristic may object.
  return (verdicts.find(({ type }) => type === shortType(serviceType)) ?? verdicts.find(({ risk }) => risk))?.risk;
}
