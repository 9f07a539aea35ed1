import { useStore } from 'zustand';
import { switches } from '../stand-ins/switches';

const LABELS = {
  cameraDenied: 'Deny the camera',
  photosDenied: 'Deny photos',
  diskFull: 'Fill the disk',
};

export function Switch({ name }: { name: keyof typeof LABELS }) {
  const isOn = useStore(switches, (state) => state[name]);
  return (
    <label className="switch">
      {LABELS[name]}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={() => switches.setState({ [name]: !isOn })}
      />
    </label>
  );
}
