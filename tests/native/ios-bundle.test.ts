import { EXPORT_TIMEOUT_MS, exportReleaseBundle, hasCompiler } from './release-bundle';

const HERMES_MAGIC = 'c61fbc03c103191f';

(hasCompiler ? it : it.skip)('the iOS release bundle is Hermes bytecode, with the HomeKit driver and without the stand-in', () => {
  const bundle = exportReleaseBundle();
  expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC);
  expect(['HomeKitDriver', 'standIn', 'Maple Street', 'neverConfirm'].filter(text => bundle.includes(text))).toEqual(['HomeKitDriver']);
}, EXPORT_TIMEOUT_MS);
