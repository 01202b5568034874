import { PHONE_SIZES } from '../phoneSizes.js';
import { Card } from './Card.js';
import { Segments } from './Segments.js';

const CONTROLS = [
  { name: 'network', label: 'Network', options: ['online', 'offline'] },
  { name: 'theme', label: 'System theme', options: ['light', 'dark'] },
  { name: 'size', label: 'Screen', options: Object.keys(PHONE_SIZES) },
  { name: 'fontScale', label: 'Font scale', options: [1, 1.5, 2] },
  { name: 'notifications', label: 'Notifications', options: ['granted', 'refused'] },
  { name: 'location', label: 'Location', options: ['granted', 'refused', 'unavailable'] },
  { name: 'googleSignIn', label: 'Google', options: ['granted', 'cancelled', 'refused'] },
];

export function PhoneCard({ settings, onChange, onRestart }) {
  return (
    <Card title="Phone">
      {CONTROLS.map(({ name, ...control }) => (
        <Segments
          key={name}
          {...control}
          value={settings[name]}
          onChange={value => onChange({ [name]: value })}
        />
      ))}
      <div className="row">
        <small>Keeps stored data and loads code changes.</small>
        <button onClick={onRestart}>Restart app</button>
      </div>
    </Card>
  );
}
