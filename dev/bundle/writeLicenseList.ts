import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { buildLicenseList } from './licenseList';
import { LICENSE_LIST_PATH } from './paths';

async function writeLicenseList(): Promise<void> {
  const licenseList = buildLicenseList();
  const options = { ...(await resolveConfig(LICENSE_LIST_PATH)), filepath: LICENSE_LIST_PATH };
  writeFileSync(LICENSE_LIST_PATH, await format(JSON.stringify(licenseList), options));
  console.log(`Wrote ${licenseList.notices.length} notices to ${LICENSE_LIST_PATH}`);
}

void writeLicenseList();
