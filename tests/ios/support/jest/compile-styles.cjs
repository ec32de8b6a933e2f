const { Buffer } = require('node:buffer');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../../../..');
const STYLESHEET = path.join(ROOT, 'node_modules/.cache/ios-stylesheet.js');

/** Has Uniwind's Metro transformer compile `global.css` for iOS, and keeps the module that it hands on to Metro. */
module.exports = async () => {
  const metro = require.resolve('metro-transform-worker');
  const keepCode = async (_config, _root, _file, code) => ({ output: [{ data: { code } }] });
  require.cache[metro] = { id: metro, loaded: true, exports: { transform: keepCode } };
  const { transform } = require(path.join(path.dirname(require.resolve('uniwind/metro')), 'transformer.cjs'));

  const uniwind = { cssEntryFile: './src/global.css', dtsFile: './src/types/uniwind.d.ts' };
  const { output } = await transform({ uniwind }, ROOT, uniwind.cssEntryFile, Buffer.alloc(0), { platform: 'ios', type: 'module' });
  delete require.cache[metro];

  mkdirSync(path.dirname(STYLESHEET), { recursive: true });
  writeFileSync(STYLESHEET, output[0].data.code);
};

module.exports.STYLESHEET = STYLESHEET;
