const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const DATABASE = 'domain="file" path="SQLite"';

// The database holds the only copy of the points. The token and the registered location task
// stay behind, and a cloud backup is made only where it is end-to-end encrypted.
const RULES = {
  // Android 11 and older.
  fullBackupContent: {
    name: 'backup_rules',
    xml: `<full-backup-content>
  <include ${DATABASE} requireFlags="clientSideEncryption"/>
  <include ${DATABASE} requireFlags="deviceToDeviceTransfer"/>
</full-backup-content>`,
  },
  dataExtractionRules: {
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true"><include ${DATABASE}/></cloud-backup>
  <device-transfer><include ${DATABASE}/></device-transfer>
</data-extraction-rules>`,
  },
};

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  for (const [attribute, { name }] of Object.entries(RULES))
    application.$[`android:${attribute}`] = `@xml/${name}`;
  return config;
}

async function writeRules(config) {
  const { platformProjectRoot } = config.modRequest;
  const folder = join(platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  for (const { name, xml } of Object.values(RULES))
    await writeFile(join(folder, `${name}.xml`), `${xml}\n`);
  return config;
}

/** Carries the SQLite database to a new Android phone, which expo-secure-store's rules leave out. */
module.exports = config =>
  withDangerousMod(withAndroidManifest(config, nameRules), [
    'android',
    writeRules,
  ]);
