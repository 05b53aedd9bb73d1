import {captureState} from '../captureState';
import {pressButtons} from '../preview';

function openScanAndPress(...names: (string | RegExp)[]) {
  return pressButtons('Add entry', 'Shopping', 'Scan a receipt', ...names);
}

captureState('scan-viewfinder', {
  isDense: true,
  reachState: openScanAndPress(),
});
captureState('scan-torch', {reachState: openScanAndPress('Turn torch on')});
captureState('scan-reading', {
  parameters: {fault: 'recognitionSlow'},
  reachState: openScanAndPress('Take photo'),
});
captureState('scan-reading-library', {
  parameters: {fault: 'recognitionSlow'},
  reachState: openScanAndPress('Choose a photo'),
});
captureState('scan-amounts', {
  isDense: true,
  async reachState(page) {
    await openScanAndPress('Take photo')(page);
    await page.getByRole('radiogroup', {name: 'Amounts'}).waitFor();
  },
});
captureState('scan-amounts-expanded', {
  reachState: openScanAndPress('Choose a photo', 'Show 4 more'),
});
captureState('scan-filled', {
  reachState: openScanAndPress('Take photo', 'Use $68.50'),
});
captureState('scan-filled-categories', {
  reachState: pressButtons(
    'Add entry',
    'Scan a receipt',
    'Take photo',
    'Use $68.50',
  ),
});
captureState('scan-no-amount', {
  parameters: {fault: 'noAmount'},
  isDense: true,
  async reachState(page) {
    await openScanAndPress('Take photo')(page);
    await page.getByText(/^No amount found/).waitFor();
  },
});
captureState('scan-permission', {
  parameters: {fault: 'cameraNotDetermined'},
  reachState: openScanAndPress(),
});
captureState('scan-denied', {
  parameters: {fault: 'cameraDenied'},
  reachState: openScanAndPress(),
});
captureState('scan-denied-unreadable', {
  parameters: {fault: 'cameraDenied,unreadableImage'},
  isDense: true,
  reachState: openScanAndPress('Choose a photo'),
});
captureState('scan-restricted', {
  parameters: {fault: 'cameraRestricted'},
  reachState: openScanAndPress(),
});
captureState('scan-no-camera', {
  parameters: {fault: 'noCamera'},
  reachState: openScanAndPress(),
});
captureState('scan-capture-failed', {
  parameters: {fault: 'captureFailed'},
  reachState: openScanAndPress('Take photo'),
});
captureState('scan-unreadable', {
  parameters: {fault: 'unreadableImage'},
  reachState: openScanAndPress('Choose a photo'),
});
