import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {
  ImageSource,
  ScanFailure,
  ScanState,
} from '../../components/scan/scanState';
import {useAmountFormat} from '../../contexts/FormatContext';
import {useServices} from '../../contexts/ServicesContext';
import {useReadReceiptMutation} from '../../store/scanApi';

/** Resolves with the path of a temporary image, or with null when cancelled. */
type AcquireImage = () => Promise<string | null>;

interface ReceiptScan {
  scan: ScanState;
  startScan(source: ImageSource, acquireImage: AcquireImage): void;
  resetScan(): void;
}

/** A started scan outlives the screen, so that its image is always deleted. */
export function useReceiptScan(onNoAmount: () => void): ReceiptScan {
  const navigation = useNavigation();
  const {haptics} = useServices();
  const precision = useAmountFormat();
  const [readReceipt] = useReadReceiptMutation();
  const [scan, setScan] = useState<ScanState>({status: 'idle'});

  function resetScan(): void {
    setScan({status: 'idle'});
  }

  function showFailure(failure: ScanFailure): void {
    if (navigation.isFocused()) {
      haptics.playHaptic('failure');
      setScan({status: 'idle', failure});
    }
  }

  async function readImage(
    source: ImageSource,
    imagePath: string,
  ): Promise<void> {
    setScan({status: 'reading', source});
    const {data: candidates} = await readReceipt({imagePath, precision});
    if (!candidates) {
      showFailure('unreadableImage');
      return;
    }
    const [total, ...otherCandidates] = candidates;
    if (total) {
      setScan({status: 'found', source, total, otherCandidates});
    } else if (navigation.isFocused()) {
      onNoAmount();
    }
  }

  function startScan(source: ImageSource, acquireImage: AcquireImage): void {
    setScan({status: 'acquiring', source});
    acquireImage().then(
      imagePath =>
        imagePath === null ? resetScan() : readImage(source, imagePath),
      () =>
        showFailure(source === 'camera' ? 'captureFailed' : 'unreadableImage'),
    );
  }

  return {scan, startScan, resetScan};
}
