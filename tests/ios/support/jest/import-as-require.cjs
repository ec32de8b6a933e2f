/** A Babel plugin. On iOS `import()` finds its module in the one bundle, and jest knows only `require`. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (call.node.callee.type === 'Import')
        call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});
