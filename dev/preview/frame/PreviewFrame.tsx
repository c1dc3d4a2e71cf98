import { ControlPanel } from './ControlPanel';

const FRAME_CSS = `
  .preview { flex: 1; display: flex; gap: 40px; align-items: center; justify-content: center;
    background: #cbd5e1; color: #0f172a; font: 15px/1.6 system-ui }
  .preview iframe { width: 390px; height: min(844px, 92vh); border: 10px solid #0f172a;
    border-radius: 36px }
  .preview aside { width: 240px }
  .preview h2 { margin: 20px 0 4px; font-size: 12px; text-transform: uppercase; color: #334155 }
  .preview label, .preview a { display: block; color: inherit }`;

/** Shows the app in a phone-sized iframe, so that it measures a phone-sized window. */
export function PreviewFrame({ appUrl }: { appUrl: string }): React.JSX.Element {
  return (
    <main className="preview">
      <style>{FRAME_CSS}</style>
      <iframe title="Covey" src={appUrl} />
      <ControlPanel />
    </main>
  );
}
