const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { preparedWeights } = require('@tallyslip/ocr/weights');
const weights = require('@tallyslip/ocr/weights.json');
const { withDangerousMod } = require('expo/config-plugins');

/** Copies the recognition weights from their package into the Android app, named by their role. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/assets/weights');
      await mkdir(folder, { recursive: true });
      for (const role of Object.keys(weights)) {
        await writeFile(join(folder, role), await preparedWeights(role));
      }
      return mod;
    },
  ]);
