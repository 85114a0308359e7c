import type { VerifyRequest } from '@tidewren/core';
import axios from 'axios';
import { useRef, useState } from 'react';
import { TEST_LOGINS } from '../../logins/testLogins';
import { phoneAddress, type LaunchOptions } from '../phone/launchOptions';
import { SWITCH_NAMES, SWITCHES, type SwitchName } from '../phone/switches';
import { Checkbox } from './Checkbox';
import { Engines } from './Engines';
import { Inbox } from './Inbox';

/** The phone frame and the controls beside it. None of this is part of the app. */
export function Workbench() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [switchesOn, setSwitchesOn] = useState<SwitchName[]>([]);
  const [textScale, setTextScale] = useState('1');
  const [isSmall, setSmall] = useState(false);
  const phoneWindow = () => frame.current?.contentWindow;

  function restart(options: LaunchOptions = {}) {
    phoneWindow()?.location.replace(
      phoneAddress({ textScale, switches: switchesOn.join(), ...options }),
    );
  }

  async function signIn(email: string) {
    const { data } = await axios.post<VerifyRequest>('/api/dev/sign-in-code', { email });
    restart(data);
  }

  function flip(name: SwitchName, isOn: boolean) {
    setSwitchesOn(isOn ? [...switchesOn, name] : switchesOn.filter(other => other !== name));
    phoneWindow()?.setSwitch(name, isOn);
  }

  function changeTextSize(isLarge: boolean) {
    const scale = isLarge ? '2' : '1';
    setTextScale(scale);
    restart({ textScale: scale });
  }

  return (
    <>
      <iframe ref={frame} title="Tidewren" src="/phone.html" className={isSmall ? 'small' : ''} />
      <aside>
        <h1>Tidewren preview</h1>
        <h2>Test logins</h2>
        <div className="pairs">
          {Object.values(TEST_LOGINS).map(({ email, title, description }) => (
            <button key={email} onClick={() => signIn(email)}>
              {title}
              <small>{description}</small>
            </button>
          ))}
        </div>
        <Inbox onOpenLink={link => phoneWindow()?.phone.links.deliver(link)} />
        <h2>Phone</h2>
        <div className="pairs">
          {SWITCH_NAMES.map(name => (
            <Checkbox key={name} label={SWITCHES[name].label} onChange={isOn => flip(name, isOn)} />
          ))}
          <Checkbox label="Small screen" onChange={setSmall} />
          <Checkbox label="Text at 200%" onChange={changeTextSize} />
        </div>
        <button onClick={() => restart()}>Restart the app</button>
        <Engines />
      </aside>
    </>
  );
}
