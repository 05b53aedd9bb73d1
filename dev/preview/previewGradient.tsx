import type {Services} from '../../src/services/services';
import type {Faults} from '../fakes/faults';
import {SvgGradient} from '../fakes/SvgGradient';

/** Home draws a gradient, so the renderError fault reaches the app's error boundary. */
export function createPreviewGradient(faults: Faults): Services['Gradient'] {
  return function PreviewGradient(props) {
    if (faults.has('renderError')) {
      throw new Error(
        'Gradient failed to render, because faults has renderError',
      );
    }
    return <SvgGradient {...props} />;
  };
}
