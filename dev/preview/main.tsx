import {createRoot} from 'react-dom/client';
import {configureReanimatedLogger} from 'react-native-reanimated';
import {enableScreens} from 'react-native-screens';
import {App} from '../../src/App';
import {parsePreviewOptions} from './previewOptions';
import {createPreviewServices} from './previewServices';
import {suppressClickAfterDrag} from './suppressClickAfterDrag';

// Reanimated's own web build of Animated.Text reads a shared value in render.
configureReanimatedLogger({strict: false});
// Detaches hidden tabs, which is the default on iOS only.
enableScreens();
suppressClickAfterDrag();

const root = createRoot(document.getElementById('root') as HTMLElement);

try {
  const options = parsePreviewOptions(new URLSearchParams(location.search));
  root.render(<App services={await createPreviewServices(options)} />);
} catch (error) {
  root.render(<p>{String(error)}</p>);
  throw error;
}
