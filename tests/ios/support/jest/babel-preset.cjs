/** On iOS `import()` finds its module in the one bundle, and jest knows only `require`. */
function importAsRequire({ template }) {
  return {
    visitor: {
      CallExpression(call) {
        if (call.node.callee.type === 'Import')
          call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
      },
    },
  };
}

/** Loads modules as the app's Metro configuration does: each when it is first used. */
module.exports = () => ({
  presets: [[require.resolve('expo/internal/babel-preset'), { lazyImports: () => true }]],
  plugins: [importAsRequire],
});
