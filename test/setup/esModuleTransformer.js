const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

/** Converts a dependency's ES module to CommonJS. Unlike babel-preset-expo, it keeps `import.meta.url`. */
module.exports = {
  process(sourceText, sourcePath) {
    const define = { 'import.meta.url': JSON.stringify(pathToFileURL(sourcePath).href) };
    return { code: transformSync(sourceText, { format: 'cjs', define }).code };
  },
};
