import { App } from '../../../src/App';
import { signInPhone } from '../../logins/signInPhone';
import { mount } from '../mount';
import { createBrowserPhone, type BrowserPhone } from './browserPhone';
import { imitateTextScale } from './largeText';
import { takeLaunchOptions } from './launchOptions';
import './phone.css';
import { SWITCH_NAMES, SWITCHES, type SwitchName } from './switches';

declare global {
  /** What the workbench and the journeys reach the phone by. */
  interface Window {
    phone: BrowserPhone;
    setSwitch(name: SwitchName, isOn: boolean): void;
    imitateTextScale(scale: number): void;
  }
}

async function launch() {
  const options = takeLaunchOptions();
  const { email, code, textScale = 1, switches = '' } = options;
  const phone = createBrowserPhone(options);
  window.phone = phone;
  window.imitateTextScale = imitateTextScale;
  window.setSwitch = (name, isOn) => SWITCHES[name].apply(phone, isOn);

  if (email && code) {
    await signInPhone(phone, { email, code });
  }
  SWITCH_NAMES.forEach(name => window.setSwitch(name, switches.split(',').includes(name)));
  imitateTextScale(Number(textScale));
  mount(<App services={phone} />);
}

void launch();
