import { useState } from 'react';
import { TEST_ACCOUNTS } from '../../testAccounts.js';
import { DEFAULT_DEVICE_SETTINGS } from '../deviceSettings.js';
import { getDevicePath } from '../launchOptions.js';
import { PHONE_SIZES } from '../phoneSizes.js';
import { AccountCard } from './AccountCard.js';
import { ActivityCard } from './ActivityCard.js';
import { InviteCard } from './InviteCard.js';
import { MatchCard } from './MatchCard.js';
import { PhoneCard } from './PhoneCard.js';

function findAccount(id) {
  return TEST_ACCOUNTS.find(account => account.id === id);
}

/** `?account=` signs that account in. Without it, the app starts as the first account's phone. */
function getFirstLaunch() {
  const account = findAccount(new URLSearchParams(location.search).get('account'));
  return { count: 0, account: account ?? TEST_ACCOUNTS[0], shouldSignIn: Boolean(account) };
}

export function Preview() {
  const [launch, setLaunch] = useState(getFirstLaunch);
  const [device, setDevice] = useState(null);
  const [settings, setSettings] = useState(() => ({
    ...DEFAULT_DEVICE_SETTINGS,
    theme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    size: 'regular',
  }));

  function launchApp(account, shouldSignIn) {
    setDevice(null);
    setLaunch({ count: launch.count + 1, account, shouldSignIn, settings });
  }

  function switchAccount(id) {
    history.replaceState(null, '', `?account=${id}`);
    launchApp(findAccount(id), true);
  }

  function updateSettings(changes) {
    setSettings({ ...settings, ...changes });
    device?.updateSettings(changes);
  }

  function connectDevice({ target }) {
    target.contentWindow.device.updateSettings(settings);
    setDevice(target.contentWindow.device);
  }

  return (
    <main className="preview">
      <iframe
        key={launch.count}
        title="Five Side"
        className={`phone ${settings.size}`}
        style={{ ...PHONE_SIZES[settings.size], colorScheme: settings.theme }}
        src={getDevicePath(launch)}
        onLoad={connectDevice}
      />
      <aside className="panel" aria-label="Dev panel">
        <header className="row">
          <img src="/icon.svg" alt="" width="44" height="44" />
          <div>
            <h1>Dev panel</h1>
            <small>The app runs against local emulators. Its data resets with npm run dev.</small>
          </div>
        </header>
        <div className="stack">
          <AccountCard account={launch.account} onSwitch={switchAccount} />
          <PhoneCard
            settings={settings}
            onChange={updateSettings}
            onRestart={() => launchApp(launch.account, false)}
          />
          <InviteCard device={device} />
        </div>
        <div className="stack">
          <MatchCard key={launch.account.id} userId={launch.account.id} />
          {device && <ActivityCard device={device} />}
        </div>
      </aside>
    </main>
  );
}
