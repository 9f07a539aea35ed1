import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { describeFailure } from '@/state/failures';
import { SAMPLES, type Sample } from '../samples/receipts';
import { services } from '../stand-ins/services';
import { switches } from '../stand-ins/switches';
import { Overlay, present } from './overlay';
import './panel.css';
import { addSampleTrip } from './sample-trip';
import { urlOf } from './sample-urls';
import { Switch } from './switch';

// The overlay keeps the app from writing meanwhile, and the reload shows it what was added.
async function loadSampleTrip() {
  void present(() => (
    <Overlay role="alertdialog" title="Loading a sample trip…">
      <p>Its {SAMPLES.length} receipts are really being read.</p>
    </Overlay>
  ));
  await addSampleTrip(services).catch(async (error) =>
    services.dialogs.alert('Could not load the whole trip', await describeFailure(services, error)),
  );
  location.assign('/');
}

function SampleButton({ sample }: { sample: Sample }) {
  const url = urlOf(sample);
  const isChosen = useStore(switches, ({ nextSample }) => nextSample === url);
  return (
    <button
      aria-pressed={isChosen}
      onClick={() => switches.setState({ nextSample: isChosen ? null : url })}
    >
      {sample.file.endsWith('.pdf') ? (
        <b aria-hidden>PDF</b>
      ) : (
        <img src={url} alt="" loading="lazy" />
      )}
      {sample.file}
    </button>
  );
}

export function showPanel() {
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <aside className="panel" aria-label="Developer panel">
      <h2>Try it here</h2>
      <p>This is the phone app on real SQLite. What you enter stays in this browser.</p>
      <button className="primary" onClick={loadSampleTrip}>
        Load a sample trip
      </button>
      <h3>Sample receipts</h3>
      <p>
        Choose one, and the app’s next Camera, Photos or Files gives it. With none chosen, they ask
        for a file.
      </p>
      <div className="samples">
        {SAMPLES.map((sample) => (
          <SampleButton key={sample.file} sample={sample} />
        ))}
      </div>
      <h3>Make trouble</h3>
      <Switch name="cameraDenied" />
      <Switch name="photosDenied" />
      <Switch name="diskFull" />
    </aside>,
  );
}
