import '@fontsource-variable/inter';
import '../../global.css';
import './styles/base.css';

import {createRoot} from 'react-dom/client';

const MIN_WORKBENCH_WIDTH = 760;

const root = createRoot(document.getElementById('root')!);

// The workbench loads this page again in a phone-sized frame, which runs the app.
if (window.parent === window && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  const {renderWorkbench} = await import('./Workbench');
  renderWorkbench(root);
} else {
  const {renderPhone} = await import('./Phone');
  await renderPhone(root);
}
