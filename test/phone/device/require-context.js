const { readdirSync } = require('node:fs');
const { dirname, resolve } = require('node:path');

/** Reads the folder as the test runs, since Jest would cache a list made while transforming. */
function contextOf(folder, load) {
  const keys = readdirSync(folder, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => `./${path.replaceAll('\\', '/')}`);
  return Object.assign((key) => load(resolve(folder, key)), { keys: () => keys });
}

/** A Babel plugin: Jest lacks Metro's `require.context`, by which the app finds its routes. */
const plugin = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (filename.includes('node_modules')) return;
      if (!call.get('callee').matchesPattern('require.context')) return;
      const self = JSON.stringify(require.resolve('./require-context'));
      const folder = JSON.stringify(resolve(dirname(filename), call.node.arguments[0].value));
      call.replaceWith(template.expression.ast(`require(${self}).contextOf(${folder}, require)`));
    },
  },
});

module.exports = Object.assign(plugin, { contextOf });
