const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');

// From Android 12, allowBackup="false" no longer stops the copy to a new phone. These rules do.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const INTERNET = '<uses-permission android:name="android.permission.INTERNET" tools:node="replace" />';

/** A debug build loads its code from Metro, so it alone gets back the permission that app.json blocks. */
function allowMetro(sources) {
  for (const variant of ['debug', 'debugOptimized']) {
    const file = path.join(sources, variant, 'AndroidManifest.xml');
    const manifest = readFileSync(file, 'utf8');
    if (!manifest.includes(INTERNET))
      writeFileSync(file, manifest.replace('<application', `${INTERNET}\n\n    <application`));
  }
}

module.exports = function keepDataOnDevice(config) {
  const withRulesNamed = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(withRulesNamed, [
    'android',
    (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app', 'src');
      const folder = path.join(sources, 'main', 'res', 'xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(path.join(folder, 'data_extraction_rules.xml'), EXTRACTION_RULES);
      allowMetro(sources);
      return mod;
    },
  ]);
};
