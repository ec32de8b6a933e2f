import type { TypeRules } from '@/lib/home/type-rules';
import { independentWrites, never, nothingImplied } from '@/lib/home/type-rules';

// HomeKit lists a camera as a profile, beside the services.
export const cameraRules: TypeRules = {
  services: [],
  risk: never,
  stale: [],
  writes: independentWrites,
  travel: null,
  implied: nothingImplied,
  attention: never,
};
