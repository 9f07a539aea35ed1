import { useTransition } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { orShowFailure } from '@/state/failures';
import { SAMPLES, type Sample } from '../samples/receipts';
import { services } from '../stand-ins/services';
import { switches } from '../stand-ins/switches';
import './panel.css';
import { addSampleTrip } from './sample-trip';
import { urlOf } from './sample-urls';
import { Switch } from './switch';

function SampleTripButton() {
  const [isLoading, startLoading] = useTransition();
  const load = () =>
    orShowFailure(services, 'Could not load the sample trip', async () => {
      await addSampleTrip(services);
      location.assign('/');
    });
  return (
    <button className="primary" disabled={isLoading} onClick={() => startLoading(load)}>
      {isLoading ? 'Reading its receipts…' : 'Load a sample trip'}
    </button>
  );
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
      <SampleTripButton />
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
