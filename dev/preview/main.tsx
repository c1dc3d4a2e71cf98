import { App } from '@covey/mobile/shell';
import { registerRootComponent } from 'expo';
import { SAMPLE_NAMES } from '../sample-data/saveSample';
import { PreviewFrame } from './frame/PreviewFrame';
import { installSample } from './installSample';
import { loadFonts } from './loadFonts';
import { createPreviewServices } from './services/createPreviewServices';

const MIN_FRAMED_WINDOW_WIDTH = 700;

// Both rules make the browser behave as a phone does. A covered screen keeps its layout, since a list
// under `display: none` mounts every row. A sheet's container never scrolls to a focused field.
const PREVIEW_CSS = `
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }
  #root div:has([role="dialog"]) { overflow: clip !important }`;

const launchUrl = new URL(location.href);

// A sample replaces the device's data, so a reload must not load it again.
function removeSampleParameter(): void {
  const url = new URL(launchUrl);
  url.searchParams.delete('sample');
  history.replaceState(null, '', url);
}

async function startApp(): Promise<void> {
  const [services] = await Promise.all([createPreviewServices(), loadFonts()]);
  const sampleName = SAMPLE_NAMES.find((name) => name === launchUrl.searchParams.get('sample'));
  if (sampleName !== undefined) await installSample(services, sampleName);
  registerRootComponent(() => <App services={services} />);
}

document.title = 'Covey preview';
document.head.append(Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }));
removeSampleParameter();
if (innerWidth < MIN_FRAMED_WINDOW_WIDTH) void startApp();
else registerRootComponent(() => <PreviewFrame appUrl={launchUrl.href} />);
