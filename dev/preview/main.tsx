import {createRoot} from 'react-dom/client';
import {configureReanimatedLogger} from 'react-native-reanimated';
import {App} from '../../src/App';
import {parsePreviewOptions} from './previewOptions';
import {createPreviewServices} from './previewServices';

// Reanimated's own web build of Animated.Text reads a shared value in render.
configureReanimatedLogger({strict: false});

const root = createRoot(document.getElementById('root') as HTMLElement);

try {
  const options = parsePreviewOptions(new URLSearchParams(location.search));
  root.render(<App services={await createPreviewServices(options)} />);
} catch (error) {
  root.render(<p>{String(error)}</p>);
  throw error;
}
