// The browser entry point: builds the real services and passes them to App.
import { App } from '../src/App';
import { browserHinge } from './browserHinge';
import { createBrowserStorage } from './createBrowserStorage';
import { createBrowserWakeLock } from './createBrowserWakeLock';
import { createBrowserEngine } from './engine/createBrowserEngine';
import { linking } from './linking';
import { mountComponent } from './mountComponent';
import './page.css';
import { registerFonts } from './registerFonts';

const root = document.getElementById('root') as HTMLElement;

if (window.isSecureContext) {
  const services = {
    engine: createBrowserEngine(navigator.mediaDevices),
    storage: createBrowserStorage(),
    hinge: browserHinge,
    wakeLock: createBrowserWakeLock(),
  };
  registerFonts();
  mountComponent(() => <App {...services} linking={linking} />, root);
} else {
  root.textContent = 'Browsers allow the microphone only on secure pages. Open Twolobe over https.';
}
