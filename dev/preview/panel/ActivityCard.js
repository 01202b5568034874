import moment from 'moment';
import { useSyncExternalStore } from 'react';
import { Card } from './Card.js';

const LABEL_BY_KIND = {
  notification: 'Notification',
  scheduled: 'Scheduled notification',
  shared: 'Shared',
  copied: 'Copied',
  opened: 'Opened outside the app',
};

export function ActivityCard({ device }) {
  const { entries } = useSyncExternalStore(device.subscribe, device.getState);

  return (
    <Card title="Notifications and sharing" hint="What the app hands to the phone appears here.">
      {entries.length > 0 && (
        <ul className="entries">
          {entries.map(({ id, kind, time, title, body, imageUri, data }) => (
            <li key={id}>
              <small>
                {LABEL_BY_KIND[kind]} · {moment(time).format('ddd D MMM, HH:mm')}
              </small>
              {title && <strong>{title}</strong>}
              {body}
              {imageUri && (
                <a href={imageUri} download="five-side.png">
                  <img src={imageUri} alt="Shared image" />
                </a>
              )}
              {data && <button onClick={() => device.pressNotification(data)}>Tap it</button>}
            </li>
          ))}
        </ul>
      )}
    </Card>
  );
}
