import pTimeout from 'p-timeout';
import {
  type AmountPrecision,
  getDisplayUnitMinor,
} from '../domain/money/precision';
import {
  type AmountCandidate,
  findAmountCandidates,
} from '../domain/receipts/findAmountCandidates';
import type {TextLine} from '../domain/receipts/textLine';
import {
  deleteScanImages,
  listScanImages,
} from '../services/temporaryFiles/scanImages';
import {createQueryFn} from './queryFn';
import {serviceApi} from './serviceApi';

const RECOGNITION_TIMEOUT_MS = 30_000;
/** The list of amounts is not virtualised. */
const MAX_CANDIDATE_COUNT = 50;

interface ReadReceiptRequest {
  imagePath: string;
  precision: AmountPrecision;
}

/** A receipt is printed at minorDigits; the result is at storedMinorDigits. */
function findStorableCandidates(
  lines: readonly TextLine[],
  precision: AmountPrecision,
): AmountCandidate[] {
  return findAmountCandidates(lines, precision.minorDigits)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({amountMinor, label}) => ({
      amountMinor: amountMinor * getDisplayUnitMinor(precision),
      label,
    }));
}

export const scanApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    /** Deletes imagePath whatever the outcome. */
    readReceipt: build.mutation<AmountCandidate[], ReadReceiptRequest>({
      queryFn: createQueryFn(async ({services}, {imagePath, precision}) => {
        try {
          const lines = await pTimeout(
            services.textRecognizer.recognizeText(imagePath),
            {milliseconds: RECOGNITION_TIMEOUT_MS},
          );
          return findStorableCandidates(lines, precision);
        } finally {
          await deleteScanImages(services.temporaryFiles, [imagePath]);
        }
      }),
    }),

    deleteLeftoverScanImages: build.mutation<void, void>({
      queryFn: createQueryFn(async ({services: {temporaryFiles}}) =>
        deleteScanImages(temporaryFiles, await listScanImages(temporaryFiles)),
      ),
    }),
  }),
});

export const {useReadReceiptMutation, useDeleteLeftoverScanImagesMutation} =
  scanApi;
